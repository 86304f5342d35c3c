import type { QueueItemOf, VettedKind } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { PartnerName } from '@/components/ui/PartnerName';
import { Picture } from '@/components/ui/Picture';
import { Stack } from '@/components/ui/Stack';
import { radii } from '@/constants/tokens';
import { openDirections } from '@/device/directions';
import { CardFace } from '@/features/discover/CardFace';
import { useDistance } from '@/features/opportunity/useDistance';
import { RewardCard } from '@/features/shop/RewardCard';
import { useAction } from '@/lib/useAction';
import { useNow } from '@/stores/clock';
import { FactList } from './FactLists';
import { factsOf } from './facts';

export type ShownOf<Kind extends VettedKind> = Pick<
  QueueItemOf<Kind>,
  'kind' | 'id' | 'partner' | 'content'
> &
  Partial<Pick<QueueItemOf<Kind>, 'stock' | 'interestCount'>>;
export type Shown = { [Kind in VettedKind]: ShownOf<Kind> }[VettedKind];

const CARD_HEIGHT = 340;

/** A record as members see it, then all of it in words. `picture` is from `usePicture`. */
export function Preview({
  shown,
  picture,
}: {
  shown: Shown;
  picture?: string;
}) {
  return (
    <Stack gap="lg">
      <MemberView shown={shown} picture={picture ?? null} />
      {picture ? (
        <Picture path={picture} contentFit="contain" style={styles.picture} />
      ) : null}
      <FactList facts={factsOf(shown.kind, shown.content)} />
      {shown.kind === 'opportunity' && <PinCheck {...shown} />}
    </Stack>
  );
}

function MemberView({
  shown,
  picture,
}: {
  shown: Shown;
  picture: string | null;
}) {
  const { id, partner } = shown;
  switch (shown.kind) {
    case 'opportunity':
      return <OpportunityFace {...shown} />;
    case 'reward':
      return (
        <View style={styles.reward}>
          <RewardCard
            reward={{
              ...shown.content,
              id,
              partner,
              partnerId: partner.id,
              imageUrl: picture,
              stock: shown.stock ?? 0,
              status: 'live',
            }}
          />
        </View>
      );
    case 'pathway':
      return <PartnerName partner={partner} numberOfLines={4} />;
    case 'partner':
      return (
        <PartnerName
          partner={{ ...partner, name: shown.content.name, logoUrl: picture }}
          numberOfLines={4}
        />
      );
  }
}

function OpportunityFace({
  id,
  partner,
  content,
  interestCount,
}: ShownOf<'opportunity'>) {
  const { width, fontScale } = useWindowDimensions();
  const height = CARD_HEIGHT * fontScale;
  return (
    <View style={{ height }}>
      <CardFace
        opportunity={{
          ...content,
          id,
          partner,
          partnerId: partner.id,
          status: 'published',
          interestCount: interestCount ?? 0,
          friendsInterested: [],
          mySwipe: null,
          checkedIn: false,
        }}
        distance={useDistance(content)}
        now={useNow(MINUTE_MS)}
        size={{ width, height }}
      />
    </View>
  );
}

function PinCheck({ content }: ShownOf<'opportunity'>) {
  const open = useAction(() => openDirections(content));
  return (
    <Button
      small
      variant="secondary"
      icon="map"
      label="Check the pin on a map"
      onPress={open.run}
    />
  );
}

const styles = StyleSheet.create({
  reward: { width: 180, alignSelf: 'center' },
  // The card crops the picture, and a moderator has to see all of it.
  picture: { height: 160, borderRadius: radii.tile },
});
