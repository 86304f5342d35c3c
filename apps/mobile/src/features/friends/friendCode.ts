import { handleField } from '@yvo/rules';

/** The text of a member's QR code. Any camera app shows it as the handle to type. */
export const friendCode = (handle: string) => `@${handle}`;

/** The handle in a scanned code. A reward's code has no @, and is not mistaken for one. */
export function readFriendCode(text: string): string | undefined {
  const reading = handleField.read(text);
  return text.startsWith('@') && 'value' in reading ? reading.value : undefined;
}
