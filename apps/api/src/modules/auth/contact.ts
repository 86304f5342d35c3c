import { isEmail } from 'class-validator';
import {
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { invalid } from '../../common/api-error';

export const isEmailContact = (contact: string) => contact.includes('@');

/** The one spelling under which an email or phone is stored. Answers 400 for anything else. */
export function normaliseContact(typed: string, country: CountryCode): string {
  // Address books wrap numbers in invisible direction marks, and some keyboards type full-width characters.
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  if (isEmailContact(text)) {
    if (isEmail(text, { blacklisted_chars: '"' })) return text.toLowerCase();
    throw invalid({
      contact: "That email doesn't look right. Check it for typos.",
    });
  }
  const phone = parsePhoneNumberFromString(text.replace(/^00/, '+'), country);
  if (phone?.isPossible()) return phone.number;
  throw invalid({
    contact: 'Enter an email, or a phone number with its area code.',
  });
}
