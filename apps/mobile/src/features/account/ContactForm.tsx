import type { CodeRequest, ServerInfo } from '@yvo/contract';
import { contactFields } from '@yvo/rules';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/lib/useForm';

export const useContactForm = (send: (request: CodeRequest) => Promise<void>) =>
  useForm(contactFields, { contact: '' }, send);

interface Props {
  form: ReturnType<typeof useContactForm>;
  server: ServerInfo | undefined;
}

export function ContactField({ form, server }: Props) {
  const { email = true, phone = true } = server?.channels ?? {};
  const either = email ? 'Email' : 'Phone number';
  return (
    <TextField
      {...form.text('contact')}
      label={email && phone ? 'Email or phone' : either}
      error={form.errors.contact ?? form.failure}
      hint="We'll send you a code. There is no password to remember."
      inputMode={email ? 'email' : 'tel'}
      autoComplete={email ? 'email' : 'tel'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onSubmitEditing={form.submit}
    />
  );
}
