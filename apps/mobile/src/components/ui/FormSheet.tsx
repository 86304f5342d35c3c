import type { ReactNode } from 'react';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface FormSheetProps {
  open: boolean;
  title: string;
  message?: string;
  submitLabel: string;
  danger?: boolean;
  onClose: () => void;
  /** From `useForm`. Keep it outside the sheet, so that closing by accident loses nothing. */
  form: {
    busy: boolean;
    failure: string | null;
    submit(): Promise<boolean>;
    reset(): void;
  };
  children: ReactNode;
}

/** A short form in a sheet, which closes and empties once it is saved. */
export function FormSheet({
  form,
  message,
  submitLabel,
  danger,
  children,
  ...sheet
}: FormSheetProps) {
  return (
    <Sheet {...sheet} locked={form.busy}>
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
      {form.failure ? <Notice accent="red" message={form.failure} /> : null}
      <Button
        label={submitLabel}
        variant={danger ? 'danger' : 'primary'}
        busy={form.busy}
        onPress={async () => {
          if (!(await form.submit())) return;
          form.reset();
          sheet.onClose();
        }}
      />
    </Sheet>
  );
}
