import type { QueueItemOf, VettedKind } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { PartnerName } from '@/components/ui/PartnerName';
import { Picture } from '@/components/ui/Picture';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/components/ui/useCramped';
import { radii } from '@/constants/tokens';
import { openDirections } from '@/device/directions';
import { CardFace } from '@/features/discover/CardFace';
import { GROWING } from '@/features/discover/cardFit';
import { useDistance } from '@/features/opportunity/useDistance';
import { RewardCard } from '@/features/shop/RewardCard';
import { plural } from '@/lib/format';
import { useAction } from '@/lib/useAction';
import { useNow } from '@/stores/clock';
import { FactList } from './FactLists';
import { factsOf, howItIsDone } from './facts';

export type ShownOf<Kind extends VettedKind> = Pick<
  QueueItemOf<Kind>,
  'kind' | 'id' | 'partner' | 'content'
> &
  Partial<Pick<QueueItemOf<Kind>, 'stock' | 'interestCount'>>;
export type Shown = { [Kind in VettedKind]: ShownOf<Kind> }[VettedKind];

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
      {shown.kind !== 'pathway' && (
        <FactList facts={factsOf(shown.kind, shown.content)} />
      )}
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
  const cramped = useCramped();
  switch (shown.kind) {
    case 'opportunity':
      return <OpportunityFace {...shown} />;
    case 'reward':
      return (
        <View style={!cramped && styles.reward}>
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
      return <PathwayFace {...shown} />;
    case 'partner':
      return (
        <PartnerName
          partner={{ ...partner, name: shown.content.name, logoUrl: picture }}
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
  return (
    <View style={styles.opportunity}>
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
        fit={GROWING}
      />
    </View>
  );
}

/** Laid out as the member's screen is, with nothing to tick and nothing cut short. */
function PathwayFace({ partner, content }: ShownOf<'pathway'>) {
  return (
    <>
      <Stack gap="sm">
        <Text variant="heading">{content.title}</Text>
        <PartnerName partner={partner} />
        <Text color="secondary">{content.description}</Text>
      </Stack>
      {content.milestones.map(({ id, title, chipBonus, tasks }, index) => (
        <Group key={id} label={`Milestone ${index + 1}`}>
          <Row
            icon="award"
            accent="gold"
            title={title}
            titleColor="gold"
            subtitle={plural(chipBonus, 'bonus chip')}
          />
          {tasks.map((task) => (
            <Row
              key={task.id}
              icon={task.kind === 'checkin' ? 'map-pin' : 'circle'}
              accent="grey"
              title={task.title}
              subtitle={howItIsDone(task)}
            />
          ))}
        </Group>
      ))}
    </>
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
  opportunity: { minHeight: 300 },
  reward: { width: 180, alignSelf: 'center' },
  // The card crops the picture, and a moderator has to see all of it.
  picture: { height: 160, borderRadius: radii.tile },
});
