import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '@/constants/tokens';

const SPARK = 'M50 19Q54 46 81 50Q54 54 50 81Q46 54 19 50Q46 46 50 19Z';
const RIM_FROM_SIZE = 32;

/** The chip: an amber coin with a spark. */
export function Coin({ size = 16 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={colors.amber} />
        {size >= RIM_FROM_SIZE && (
          <Circle
            cx={50}
            cy={50}
            r={40}
            fill="none"
            stroke={colors.onAccent}
            strokeOpacity={0.25}
            strokeWidth={3}
          />
        )}
        <Path d={SPARK} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}
