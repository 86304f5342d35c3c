import type { Progress } from '@yvo/contract';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  accents,
  colors,
  fonts,
  sizes,
  textGrowth,
  typeScale,
} from '@/constants/tokens';
import { useFontScale } from '@/device/textSize';
import { formatDate, plural } from '@/lib/format';

type Week = Progress['weeks'][number];

const LABEL_ROOM = 16;
/** Room for three digits over a bar. */
const NARROWEST_WEEK = 20;
/** The screen's gutters and the card's padding. */
const MARGINS = 74;

export const weekName = ({ weekStart }: Week) =>
  formatDate(weekStart, 'UTC').replace(/ \d+$/, '');

/** Larger text shows fewer weeks, so that each number keeps its room. */
export function WeeklyChart({ weeks: all }: { weeks: Week[] }) {
  const scale = Math.min(useFontScale(), textGrowth.most);
  const width = Math.min(useWindowDimensions().width, sizes.column) - MARGINS;
  const weeks = all.slice(-Math.floor(width / (NARROWEST_WEEK * scale)));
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
        tallest={94}
        scale={scale}
      />
      <Bars
        label="Check-ins"
        values={weeks.map(({ checkIns }) => checkIns)}
        accent="green"
        tallest={40}
        scale={scale}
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
  /** Of the tallest bar. */
  tallest: number;
  scale: number;
}

function Bars({ label, values, accent, tallest, scale }: BarsProps) {
  const height = tallest + LABEL_ROOM * scale;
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
          const top = height - (value / most) * tallest;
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
                  fontSize={typeScale.tiny.fontSize * scale}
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
