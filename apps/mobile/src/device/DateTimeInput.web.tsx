import { colors, radii, sizes, space, typeScale } from '@/constants/tokens';
import type { DateTimeInputProps } from './DateTimeInput';

const STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.control,
  padding: `0 ${space.lg}px`,
  border: `1px solid ${colors.lineStrong}`,
  borderRadius: radii.control,
  background: colors.card,
  color: colors.text,
  fontFamily: typeScale.large.fontFamily,
  // Follows the browser's text size as far as a whole date and time still fit.
  fontSize: 'min(1rem, 6vw)',
} as const;

export function DateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={value}
      max="9999-12-31T23:59"
      onChange={(event) => onChange(event.target.value)}
      style={STYLE}
    />
  );
}
