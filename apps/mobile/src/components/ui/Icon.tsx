import Feather from '@expo/vector-icons/Feather';
import type { IconName } from '@/constants/icons';
import { inks, type Ink } from '@/constants/tokens';

interface Props {
  name: IconName;
  size?: number;
  color?: Ink;
}

/** Icons are decoration: the control or text beside one carries the meaning. */
export function Icon({ name, size = 18, color = 'text' }: Props) {
  return (
    <Feather
      name={name}
      size={size}
      color={inks[color]}
      aria-hidden
      selectable={false}
    />
  );
}
