import { DateTimeInput, type DateTimeInputProps } from '@/device/DateTimeInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export function DateTimeField({
  hint,
  error,
  ...input
}: FieldFrameProps & DateTimeInputProps) {
  return (
    <FieldFrame label={input.label} hint={hint} error={error}>
      <DateTimeInput {...input} />
    </FieldFrame>
  );
}
