import type { Opportunity } from '@yvo/contract';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ChipAmount } from '@/components/ui/ChipAmount';
import { Cover } from '@/components/ui/Cover';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/components/ui/useCramped';
import { leadTagStyle } from '@/constants/tags';
import { colors, radii, space } from '@/constants/tokens';
import { mayBeFull } from './standing';

interface Props {
  opportunity: Opportunity;
  iconSize?: number;
  style: StyleProp<ViewStyle>;
}

export function OpportunityCover({ opportunity, ...cover }: Props) {
  const { accent, icon } = leadTagStyle(opportunity.tags);
  const cramped = useCramped();
  return (
    <Cover id={opportunity.id} accent={accent} icon={icon} {...cover}>
      <View style={styles.badges}>
        <ChipAmount
          amount={opportunity.chipValue}
          signed
          worded={!cramped}
          capsule="dark"
        />
        {mayBeFull(opportunity) && (
          <View style={styles.full}>
            <Text variant="small" strong>
              May be full
            </Text>
          </View>
        )}
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.xs,
    padding: space.md,
  },
  full: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
