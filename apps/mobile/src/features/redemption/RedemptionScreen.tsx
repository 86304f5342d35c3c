import type { Redemption } from '@yvo/contract';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { getRedemption } from '@/api/shop';
import { ErrorState } from '@/components/ui/EmptyState';
import { Headline } from '@/components/ui/Headline';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { QrCode } from '@/components/ui/QrCode';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, durations, radii, space, typeScale } from '@/constants/tokens';
import { haptics } from '@/device/haptics';
import { plural } from '@/lib/format';
import { useRemote } from '@/lib/useRemote';
import { useCollection } from '@/stores/mirror';
import { refresh } from '@/sync/pull';
import { Receipt } from './Receipt';
import { spellOut, STATUS_LOOKS } from './status';

export function RedemptionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const mirrored = useCollection('redemptions').find((row) => row.id === id);
  // Only old codes that are used or refunded lie outside the mirror.
  const remote = useRemote(mirrored ? null : id, () => getRedemption(id));
  const redemption = mirrored ?? remote.data;
  return (
    <Screen
      title="Your reward"
      onRefresh={() => (mirrored ? refresh('redemptions') : remote.reload())}
    >
      {redemption ? (
        <Ticket redemption={redemption} />
      ) : remote.error ? (
        <ErrorState message={remote.error} onRetry={remote.reload} />
      ) : (
        <SkeletonRows count={3} />
      )}
    </Screen>
  );
}

function Ticket({ redemption }: { redemption: Redemption }) {
  const { status, rewardTitle, rewardDescription, partnerName, code } =
    redemption;
  const { label, accent } = STATUS_LOOKS[status];

  const statusAtFirst = useRef(status);
  useEffect(() => {
    if (status === 'fulfilled' && statusAtFirst.current === 'issued')
      haptics.success();
  }, [status]);

  return (
    <>
      <Stack gap="sm" center aria-live="polite">
        <Pill label={label} accent={accent} />
        <Headline variant="title" center>
          {rewardTitle}
        </Headline>
        <Text color="gold" center>
          {partnerName}
        </Text>
      </Stack>
      {status === 'issued' ? (
        <Code code={code} />
      ) : (
        <Stamp redemption={redemption} />
      )}
      <Receipt redemption={redemption} />
      {status === 'issued' && (
        <Text color="secondary" center>
          {rewardDescription}
        </Text>
      )}
    </>
  );
}

function Code({ code }: { code: string }) {
  return (
    <Stack center>
      <QrCode value={code} label="QR code for staff to scan" />
      <View
        accessible
        role="group"
        aria-label={`Code ${spellOut(code)}`}
        style={styles.code}
      >
        <Text variant="code" selectable maxFontSizeMultiplier={1.3}>
          {code}
        </Text>
      </View>
      <Text variant="small" color="muted" center>
        Show this to staff. It works without a connection.
      </Text>
    </Stack>
  );
}

function Stamp({ redemption: { status, cost } }: { redemption: Redemption }) {
  const used = status === 'fulfilled';
  return (
    <Stack center style={styles.stamp}>
      <Animated.View entering={ZoomIn.duration(durations.slow)}>
        <IconTile {...STATUS_LOOKS[status]} size={120} round />
      </Animated.View>
      <Text variant="heading" center>
        {used ? 'Enjoy it!' : `You got ${plural(cost, 'chip')} back`}
      </Text>
      <Text color="secondary" center>
        {used
          ? 'Staff confirmed your code. You earned this.'
          : "This code was cancelled, so it can't be used."}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingVertical: space.md,
    // The last letter's spacing trails it, which would push the code off centre.
    paddingLeft: space.xl + typeScale.code.letterSpacing,
    paddingRight: space.xl,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  stamp: { paddingVertical: space.xl },
});
