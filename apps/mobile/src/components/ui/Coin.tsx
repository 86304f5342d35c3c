import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { coin } from '@/constants/coin';
import { colors } from '@/constants/tokens';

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
            {...coin.rim}
            fill="none"
            stroke={colors.onAccent}
          />
        )}
        <Path d={coin.spark} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}
