import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns the E.164 form of `text`, or null. A number without a country code is a UK number. */
export function normalizePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, 'GB');
  // isValid() would reject ranges that the bundled metadata does not list as allocated.
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function formatPhoneNumber(e164Number: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (!phoneNumber) return e164Number;
  return phoneNumber.countryCallingCode === '44' ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}
