import { isRecord, type FieldErrors } from '@yvo/rules';

/** The sentence to show for something that was thrown. */
export const failureMessage = (failure: unknown) =>
  failure instanceof Error && failure.message
    ? failure.message
    : 'Something went wrong. Try again.';

/** What the server said about each field, if it refused a form. */
export function failureFields(failure: unknown): FieldErrors {
  if (!isRecord(failure) || !isRecord(failure.fields)) return {};
  return Object.fromEntries(
    Object.entries(failure.fields).map(([key, text]) => [key, String(text)]),
  );
}
