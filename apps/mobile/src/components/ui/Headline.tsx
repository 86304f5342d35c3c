import { Text } from './Text';
import { useCramped } from './useCramped';

interface Props {
  /** Its size when it is short. */
  variant?: 'title' | 'heading';
  center?: boolean;
  children: string;
}

const SHORT = 36;
const SMALLER = { title: 'heading', heading: 'subheading' } as const;

/** A heading that may hold what someone typed. A long one is a size smaller, so that it leaves room for the rest. */
export function Headline({ variant = 'heading', ...text }: Props) {
  const cramped = useCramped();
  const smaller =
    text.children.length > SHORT || (cramped && variant === 'title');
  return (
    <Text
      {...text}
      role="heading"
      aria-level={2}
      variant={smaller ? SMALLER[variant] : variant}
    />
  );
}
