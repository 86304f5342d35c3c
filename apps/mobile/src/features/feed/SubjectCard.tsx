import { links, type FeedEvent } from '@yvo/contract';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChipAmount } from '@/components/ui/ChipAmount';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { leadTagStyle } from '@/constants/tags';
import {
  colors,
  radii,
  sizes,
  space,
  type Accent,
  type Ink,
} from '@/constants/tokens';
import { useFontScale } from '@/device/textSize';
import { setInterest } from '@/features/opportunity/setInterest';
import { phaseOf } from '@/features/opportunity/standing';
import { rewardLook } from '@/features/shop/rewardLook';
import { formatMoment } from '@/lib/format';

/** The room that a row leaves for its avatar. Large text takes it back for the card. */
export const INDENT = sizes.target + 6;

// Below this width the title needs the tile's room.
const ROOMY = 360;

interface Subject {
  title: string;
  detail: string;
  ink: Ink;
  icon: IconName;
  accent: Accent;
  link: string;
  joinable?: boolean;
  chips?: number;
}

function subjectOf(event: FeedEvent, nowMs: number): Subject {
  if (event.type === 'redeemed') {
    const { title, partnerName } = event.reward;
    return {
      title,
      detail: partnerName,
      ink: 'muted',
      ...rewardLook(title),
      link: links.reward(event.refId),
    };
  }
  const { title, partnerName, tags, startAt, timeZone, chipValue } =
    event.opportunity;
  const { icon, accent } = leadTagStyle(tags);
  const base = {
    title,
    icon,
    accent,
    ink: 'muted',
    link: links.opportunity(event.refId),
  } as const;
  const phase = phaseOf(event.opportunity, nowMs);
  if (phase === 'cancelled')
    return { ...base, accent: 'grey', detail: 'Cancelled', ink: 'red' };
  if (event.type === 'checked_in')
    return {
      ...base,
      chips: chipValue,
      detail: phase === 'over' ? `Ended · ${partnerName}` : partnerName,
    };
  if (phase === 'over')
    return { ...base, accent: 'grey', detail: `Ended · ${partnerName}` };
  return phase === 'onNow'
    ? { ...base, joinable: true, detail: 'On now', ink: 'green' }
    : {
        ...base,
        joinable: true,
        detail: formatMoment(startAt, nowMs, timeZone),
      };
}

interface Props {
  event: FeedEvent;
  nowMs: number;
  mine: boolean;
}

/** The opportunity or reward of an event. */
export function SubjectCard({ event, nowMs, mine }: Props) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const { title, detail, ink, icon, accent, link, joinable, chips } = subjectOf(
    event,
    nowMs,
  );
  const stacked = fontScale > 1.4;
  const card = [styles.card, stacked && styles.fullWidth];
  const earned = chips !== undefined && <ChipAmount amount={chips} signed />;
  const subject = (
    <Touchable
      label={`${title}, ${detail}`}
      onPress={() => router.navigate(link)}
      style={[styles.line, joinable ? !stacked && styles.grow : card]}
    >
      {width / fontScale >= ROOMY && (
        <IconTile icon={icon} accent={accent} size={44} />
      )}
      <View style={styles.grow}>
        <Text strong numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color={ink} numberOfLines={1}>
          {detail}
        </Text>
        {stacked && earned}
      </View>
      {!stacked && earned}
      {chips === undefined && !joinable && (
        <Icon name="chevron-right" color="muted" />
      )}
    </Touchable>
  );
  if (!joinable) return subject;
  return (
    <View style={[card, !stacked && styles.line, styles.pair]}>
      {subject}
      <Button
        small
        label={mine ? 'Added' : 'Me too'}
        spokenLabel={
          mine ? `Added: ${title}. Remove my interest` : `Me too: ${title}`
        }
        variant={mine ? 'secondary' : 'primary'}
        onPress={() => setInterest(event.refId, !mine)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 66,
    marginTop: 10,
    padding: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  fullWidth: { marginLeft: -INDENT },
  pair: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  grow: { flex: 1 },
});
