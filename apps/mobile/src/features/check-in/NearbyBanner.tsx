import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCramped } from '@/components/ui/useCramped';
import { colors, radii, sizes, space, tint } from '@/constants/tokens';
import { formatClock, plural } from '@/lib/format';
import { useCheckInFlow } from './useCheckInFlow';
import { useNearby } from './useNearby';

export function NearbyBanner() {
  // A check-in takes the banner away, and laying the tab out again must not hold up the result.
  const here = useDeferredValue(useNearby());
  const [first] = here;
  const flow = useCheckInFlow(
    here.length === 1 ? first?.opportunity : undefined,
  );
  const [choosing, setChoosing] = useState(false);
  if (choosing && here.length === 0) setChoosing(false);
  return (
    <>
      {first &&
        (here.length === 1 ? (
          <Banner
            title={`You're at ${first.opportunity.title}`}
            detail={`Earn ${plural(first.opportunity.chipValue, 'chip')}`}
            action="Check in"
            onPress={() => flow.checkIn(first.opportunity, first.fix)}
          />
        ) : (
          <Banner
            title={`${here.length} things are on here`}
            detail="Pick the one you came for"
            action="Choose"
            onPress={() => setChoosing(true)}
          />
        ))}
      <Sheet
        open={choosing}
        title="What did you come for?"
        onClose={() => setChoosing(false)}
      >
        {here.map(({ opportunity, fix }) => (
          <Row
            key={opportunity.id}
            title={opportunity.title}
            subtitle={`${opportunity.partner.name}, ${formatClock(opportunity.startAt, opportunity.timeZone)}, ${plural(opportunity.chipValue, 'chip')}`}
            actions={
              <Button
                small
                label="Check in"
                spokenLabel={`Check in to ${opportunity.title}`}
                onPress={() => {
                  setChoosing(false);
                  return flow.checkIn(opportunity, fix);
                }}
              />
            }
          />
        ))}
      </Sheet>
      {flow.overlay}
    </>
  );
}

interface BannerProps {
  title: string;
  detail: string;
  action: string;
  onPress: () => unknown;
}

/** The whole banner is the button. */
function Banner({ title, detail, action, onPress }: BannerProps) {
  const cramped = useCramped();
  return (
    <View aria-live="polite" style={styles.slot}>
      <Touchable
        label={`${title}. ${detail}. ${action}`}
        onPress={onPress}
        style={[styles.banner, !cramped && styles.sideBySide]}
      >
        {cramped ? (
          <Text variant="small" strong center numberOfLines={2}>
            {title}
          </Text>
        ) : (
          <>
            <Icon name="map-pin" color="amber" />
            <View style={styles.words}>
              <Text strong numberOfLines={2}>
                {title}
              </Text>
              <Text variant="small" color="secondary">
                {detail}
              </Text>
            </View>
          </>
        )}
        <View style={styles.action}>
          <Text color="onAccent" strong center>
            {action}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  banner: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: tint('amber', 0.3),
    backgroundColor: tint('amber'),
  },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
  },
  words: { flex: 1 },
  action: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.tile,
    backgroundColor: colors.amber,
  },
});
