/** The colours at the top and bottom edges of the illustration, for surfaces that continue it. */
export const illustrationColors = { sky: '#FBEECB', ground: '#174A39' } as const;

/** A dog on a lead in a park. It fills any box, and is cropped at the top or the sides. */
export const ILLUSTRATION_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 390 400" preserveAspectRatio="xMidYMax slice">
  <rect width="390" height="400" fill="#FBEECB"/>
  <circle cx="284" cy="172" r="54" fill="#F6C453"/>
  <g fill="#fff">
  <rect x="36" y="104" width="92" height="22" rx="11"/>
  <rect x="58" y="90" width="46" height="30" rx="15"/>
  </g>
  <path d="M0 236Q90 170 200 218T390 200V400H0Z" fill="#A9D2AE"/>
  <g>
  <rect x="57" y="206" width="6" height="56" fill="#174A39"/>
  <ellipse cx="60" cy="196" rx="26" ry="34" fill="#3F8A63"/>
  <rect x="338" y="226" width="5" height="50" fill="#174A39"/>
  <ellipse cx="340.5" cy="220" rx="19" ry="26" fill="#3F8A63"/>
  </g>
  <path d="M0 262Q120 236 230 272T390 262V400H0Z" fill="#6DB287"/>
  <path d="M0 338Q190 296 390 332V400H0Z" fill="#174A39"/>
  <ellipse cx="192" cy="352" rx="78" ry="7" fill="#0E3226"/>
  <path d="M226 258Q110 270 0 150" fill="none" stroke="#C8452F" stroke-width="3"/>
  <g fill="none" stroke-linecap="round" stroke-linejoin="round" stroke-width="14">
  <path d="M162 304l8 22l-2 19M216 304l-6 22l-8 18" stroke="#B97830"/>
  <path d="M150 300l-8 24l-12 20M226 300l14 20l8 24" stroke="#DFA254"/>
  <path d="M144 282q-26-8-24-40" stroke="#DFA254" stroke-width="11"/>
  </g>
  <rect x="136" y="268" width="104" height="46" rx="23" fill="#DFA254"/>
  <path d="M208 276l20-42l28 14l-17 48Z" fill="#DFA254"/>
  <circle cx="246" cy="234" r="24" fill="#DFA254"/>
  <path d="M268 250h10v9a5 5 0 0 1-10 0Z" fill="#EE7F83"/>
  <rect x="250" y="231" width="40" height="22" rx="11" fill="#FBEBD0"/>
  <ellipse cx="287" cy="236" rx="6" ry="5" fill="#15181A"/>
  <circle cx="256" cy="225" r="3.2" fill="#15181A"/>
  <path d="M242 212q-22-2-24 24q0 16 11 14q12-6 13-38Z" fill="#B97830"/>
  <path d="M218 255l31 15" stroke="#C8452F" stroke-width="7" stroke-linecap="round"/>
  <circle cx="246" cy="277" r="4.5" fill="#F6C453"/>
</svg>`;
