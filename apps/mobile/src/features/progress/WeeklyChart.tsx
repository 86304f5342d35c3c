import type { Progress } from '@yvo/contract';
import { View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { accents, colors, fonts, typeScale } from '@/constants/tokens';
import { formatDate, plural } from '@/lib/format';

type Week = Progress['weeks'][number];

const LABEL_ROOM = 16;

export const weekName = ({ weekStart }: Week) =>
  formatDate(weekStart, 'UTC').replace(/ \d+$/, '');

export function WeeklyChart({ weeks }: { weeks: Week[] }) {
  const total = (key: 'chips' | 'checkIns') =>
    weeks.reduce((sum, week) => sum + week[key], 0);
  const [first] = weeks;
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of the last ${weeks.length} weeks: ${plural(total('chips'), 'chip')} and ${plural(total('checkIns'), 'check-in')}. Each week is listed below.`}
    >
      <Bars
        label="Chips earned"
        values={weeks.map(({ chips }) => chips)}
        accent="amber"
        height={110}
      />
      <Bars
        label="Check-ins"
        values={weeks.map(({ checkIns }) => checkIns)}
        accent="green"
        height={56}
      />
      <Inline between>
        <Text variant="small" color="muted">
          {first && weekName(first)}
        </Text>
        <Text variant="small" color="muted">
          This week
        </Text>
      </Inline>
    </View>
  );
}

interface BarsProps {
  label: string;
  values: number[];
  accent: 'amber' | 'green';
  height: number;
}

function Bars({ label, values, accent, height }: BarsProps) {
  const most = Math.max(1, ...values);
  const across = (slots: number) => `${(100 * slots) / values.length}%`;
  return (
    <>
      <Text variant="small" color={accent} strong>
        {label}
      </Text>
      <Svg width="100%" height={height + 8}>
        <Line
          x1="0"
          x2="100%"
          y1={height}
          y2={height}
          stroke={colors.lineStrong}
        />
        {values.flatMap((value, slot) => {
          const top = height - (value / most) * (height - LABEL_ROOM);
          return value === 0
            ? []
            : [
                <Rect
                  key={`bar-${slot}`}
                  x={across(slot + 0.2)}
                  y={top}
                  width={across(0.6)}
                  height={height - top}
                  rx={3}
                  fill={accents[accent]}
                />,
                <SvgText
                  key={`value-${slot}`}
                  x={across(slot + 0.5)}
                  y={top - 4}
                  textAnchor="middle"
                  fontFamily={fonts.regular}
                  fontSize={typeScale.tiny.fontSize}
                  fill={colors.secondary}
                >
                  {value}
                </SvgText>,
              ];
        })}
      </Svg>
    </>
  );
}
