interface DogAppearance {
  coat: string;
  shade: string;
  muzzle: string;
  ears: 'floppy' | 'upright';
}

const backgrounds = ['#FBE3B0', '#CFE3F2', '#F8D9D2', '#D5EBDA', '#E3DDF6', '#D3ECEA', '#F6DCEA'];

const appearances: DogAppearance[] = [
  { coat: '#DFA254', shade: '#B97830', muzzle: '#FBEBD0', ears: 'floppy' },
  { coat: '#3D4247', shade: '#24282C', muzzle: '#F4F1EA', ears: 'upright' },
  { coat: '#8A5636', shade: '#5E3820', muzzle: '#F0DCC6', ears: 'floppy' },
  { coat: '#FFFDF8', shade: '#C99A62', muzzle: '#F1E7D6', ears: 'floppy' },
  { coat: '#9AA3AB', shade: '#6B747C', muzzle: '#FFFFFF', ears: 'upright' },
  { coat: '#CB7538', shade: '#9C5222', muzzle: '#FFF3E2', ears: 'upright' },
  { coat: '#4A4542', shade: '#2B2725', muzzle: '#D9A566', ears: 'floppy' },
  { coat: '#EBCB96', shade: '#CFA463', muzzle: '#FFF6E6', ears: 'floppy' },
  { coat: '#FFFDF8', shade: '#CDBFA9', muzzle: '#F1E7D6', ears: 'upright' },
  { coat: '#A8683C', shade: '#3B2A20', muzzle: '#E9CBA4', ears: 'upright' },
  { coat: '#B9562B', shade: '#853A1A', muzzle: '#F8E0C8', ears: 'floppy' },
  { coat: '#A9AFB5', shade: '#565D64', muzzle: '#F4F1EA', ears: 'floppy' },
];

const UPRIGHT_EARS_PATH = 'M15 30Q12 14 17 10Q25 13 29 21ZM49 30Q52 14 47 10Q39 13 35 21Z';
const FLOPPY_EARS_PATH = 'M23 17Q11 16 9 32Q9 42 15 41Q20 38 23 17ZM41 17Q53 16 55 32Q55 42 49 41Q44 38 41 17Z';

function drawDog({ coat, shade, muzzle, ears }: DogAppearance, background: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
    <rect width="64" height="64" fill="${background}"/>
    <path d="M17 64Q18 46 32 46Q46 46 47 64Z" fill="${shade}"/>
    ${ears === 'upright' ? `<path d="${UPRIGHT_EARS_PATH}" fill="${shade}"/>` : ''}
    <rect x="15.5" y="16" width="33" height="36" rx="16" fill="${coat}"/>
    <path d="M30 18h4l2 17h-8Z" fill="${muzzle}"/>
    ${ears === 'floppy' ? `<path d="${FLOPPY_EARS_PATH}" fill="${shade}"/>` : ''}
    <ellipse cx="32" cy="42" rx="10.5" ry="9" fill="${muzzle}"/>
    <g fill="#15181A">
      <circle cx="25" cy="31" r="2.3"/><circle cx="39" cy="31" r="2.3"/>
      <path d="M28 37.5q4-2.4 8 0q0 4-4 4.5q-4-.5-4-4.5Z"/>
    </g>
    <g fill="#FFFFFF"><circle cx="25.8" cy="30.2" r=".8"/><circle cx="39.8" cy="30.2" r=".8"/></g>
    <path d="M29.5 45.5h5v2.5a2.5 2.5 0 0 1-5 0Z" fill="#EE7F83"/>
    <path d="M27 44q3 2.6 5-1q2 3.6 5 1" fill="none" stroke="#15181A" stroke-width="1.3" stroke-linecap="round"/>
  </svg>`;
}

/** The drawing for a dog without a photo. `dogId` is a UUID, and selects the same drawing everywhere. */
export function getDogAvatarSvg(dogId: string): string {
  const index = Number.parseInt(dogId.slice(-6), 16);
  // The two lengths are coprime, so every combination occurs.
  const appearance = appearances[index % appearances.length];
  const background = backgrounds[index % backgrounds.length];
  if (!appearance || !background) throw new RangeError(`dogId must be a UUID, received ${dogId}`);
  return drawDog(appearance, background);
}
