import { reasonFields } from '@yvo/rules';
import { useState } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/lib/useForm';

interface Props extends Omit<ButtonProps, 'onPress'> {
  title: string;
  /** What will happen, and who reads the reason. */
  message: string;
  decide: (reason: string) => Promise<unknown>;
}

/** A red button that asks for a reason before it acts. */
export function ReasonButton({ title, message, decide, ...button }: Props) {
  const [open, setOpen] = useState(false);
  const form = useForm(reasonFields, { reason: '' }, ({ reason }) =>
    decide(reason),
  );
  return (
    <>
      <Button variant="danger" {...button} onPress={() => setOpen(true)} />
      <FormSheet
        open={open}
        danger
        title={title}
        message={message}
        submitLabel={button.label}
        form={form}
        onClose={() => setOpen(false)}
      >
        <TextField label="Reason" multiline {...form.text('reason')} />
      </FormSheet>
    </>
  );
}
