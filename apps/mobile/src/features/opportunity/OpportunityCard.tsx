import { links, type Opportunity } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChipAmount } from '@/components/ui/ChipAmount';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCramped } from '@/components/ui/useCramped';
import { leadTagStyle } from '@/constants/tags';
import { sizes, space, type Accent } from '@/constants/tokens';
import { useCheckedInIds } from '@/features/check-in/usePendingCheckIns';
import { formatVenueTime } from '@/lib/format';
import { useNow } from '@/stores/clock';
import { InterestLine } from './InterestLine';
import { setInterest } from './setInterest';
import { spokenSummary } from './spokenSummary';
import { invitesInterest, isRemoved, phaseOf, type Phase } from './standing';
import { useDistance } from './useDistance';

interface Props {
  opportunity: Opportunity;
  /** Called once the heart has removed the interest. */
  onRemoved?: (opportunity: Opportunity) => void;
}

function statusOf(
  { checkedIn, mySwipe }: Opportunity,
  phase: Phase,
  checkInWaiting: boolean,
): { label: string; accent: Accent } | undefined {
  if (checkedIn) return { label: 'Checked in', accent: 'green' };
  if (checkInWaiting) return { label: 'Check-in pending', accent: 'amber' };
  if (phase === 'cancelled') return { label: 'Cancelled', accent: 'red' };
  if (phase === 'over') return { label: 'Ended', accent: 'grey' };
  if (phase === 'onNow') return { label: 'On now', accent: 'green' };
  if (mySwipe === 'pass') return { label: 'Passed', accent: 'grey' };
}

/** An opportunity in a list. It opens the detail, and its heart adds or removes interest. */
export function OpportunityCard({ opportunity, onRemoved }: Props) {
  const { id, title, partner, tags, mySwipe } = opportunity;
  const now = useNow(MINUTE_MS);
  const away = useDistance(opportunity);
  const distance = !isRemoved(opportunity) && away;
  const phase = phaseOf(opportunity, now);
  const status = statusOf(opportunity, phase, useCheckedInIds().has(id));
  const cramped = useCramped();
  const wide = useWindowDimensions().width >= ROOM_FOR_A_TILE;
  const interested = mySwipe === 'interest';
  const open = invitesInterest(opportunity, now);
  const hasHeart = !opportunity.checkedIn && (open || interested);
  const { icon, accent } = leadTagStyle(tags);

  async function toggle() {
    const saved = await setInterest(id, !interested);
    if (saved && interested) onRemoved?.(opportunity);
  }

  return (
    <Card flush>
      <Touchable
        label={spokenSummary(opportunity, now, [distance, status?.label])}
        onPress={() => router.push(links.opportunity(id))}
        style={styles.body}
      >
        {/* Large text needs the card's whole width, so it goes below the tile and the heart. */}
        <Stack
          style={!cramped && [styles.beside, hasHeart && styles.besideHeart]}
        >
          {(cramped || wide) && (
            <IconTile icon={icon} accent={accent} size={sizes.target} />
          )}
          <Stack gap="xs" grow={!cramped}>
            <Text variant="subheading" numberOfLines={cramped ? undefined : 3}>
              {title}
            </Text>
            <Text variant="small" color="secondary">
              {formatVenueTime(opportunity, now)}
            </Text>
            <Text variant="small" color="muted">
              {distance ? `${partner.name} · ${distance}` : partner.name}
            </Text>
          </Stack>
        </Stack>
        <Inline wrap between>
          {open && <InterestLine opportunity={opportunity} small />}
          <Inline wrap between style={!open && styles.wide}>
            {status && <Pill {...status} />}
            <ChipAmount amount={opportunity.chipValue} signed />
          </Inline>
        </Inline>
      </Touchable>
      {hasHeart && (
        <View style={styles.heart}>
          <IconButton
            icon="heart"
            label={`${interested ? 'Remove interest in' : 'Show interest in'} ${title}`}
            filled={interested}
            onPress={toggle}
          />
        </View>
      )}
    </Card>
  );
}

const PADDING = 14;
/** On a narrower screen, a tile and a heart would leave the title a word a line. */
const ROOM_FOR_A_TILE = 360;

const styles = StyleSheet.create({
  body: { padding: PADDING, gap: space.md },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  besideHeart: { paddingRight: sizes.target + space.xs },
  wide: { flex: 1 },
  heart: { position: 'absolute', top: PADDING, right: PADDING },
});
