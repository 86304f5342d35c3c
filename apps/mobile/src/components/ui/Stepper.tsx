import { announce } from '@/device/announce';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

interface Props extends FieldFrameProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
  ...frame
}: Props) {
  function move(by: number) {
    const next = Math.min(max, Math.max(min, value + by));
    announce(format(next));
    onChange(next);
  }

  return (
    <FieldFrame {...frame}>
      <Inline gap="lg">
        <IconButton
          icon="minus"
          label={`${frame.label}: less`}
          disabled={value <= min}
          onPress={() => move(-step)}
        />
        <Stack gap="sm" grow>
          <Text variant="heading" center>
            {format(value)}
          </Text>
          <ProgressBar label={frame.label} value={value / max} />
        </Stack>
        <IconButton
          icon="plus"
          label={`${frame.label}: more`}
          disabled={value >= max}
          onPress={() => move(step)}
        />
      </Inline>
    </FieldFrame>
  );
}
