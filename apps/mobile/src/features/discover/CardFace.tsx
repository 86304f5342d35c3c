import type { Opportunity } from '@yvo/contract';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { IconText } from '@/components/ui/IconText';
import { PartnerName } from '@/components/ui/PartnerName';
import { TagPill } from '@/components/ui/Pill';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/components/ui/useCramped';
import { colors, radii, space, typeScale } from '@/constants/tokens';
import { useFontScale } from '@/device/textSize';
import { InterestLine } from '@/features/opportunity/InterestLine';
import { OpportunityCover } from '@/features/opportunity/OpportunityCover';
import { ownTagsFirst } from '@/features/opportunity/standing';
import { formatVenueTime } from '@/lib/format';
import { useMe } from '@/stores/mirror';
import type { CardFit } from './cardFit';

interface Props {
  opportunity: Opportunity;
  distance: string;
  now: number;
  fit: CardFit;
}

export function CardFace({ opportunity, distance, now, fit }: Props) {
  const fontScale = useFontScale();
  const facts = useCramped() ? 'small' : 'body';
  const ownTags = useMe()?.interestTags ?? [];
  const small = fit.title === 'subheading';
  const atMost = (lines: number) => (fit.grows ? undefined : lines);
  const tagLine = typeScale.label.lineHeight * fontScale + 2 * space.xs;
  return (
    <View style={styles.face}>
      <OpportunityCover
        opportunity={opportunity}
        iconSize={fit.icon}
        style={fit.grows ? styles.wholeCover : styles.cover}
      />
      <View style={{ padding: fit.padding, gap: fit.gap }}>
        <Inline wrap style={[styles.tags, { maxHeight: tagLine }]}>
          {ownTagsFirst(opportunity.tags, ownTags).map((tag) => (
            <TagPill key={tag} tag={tag} />
          ))}
        </Inline>
        <Text variant={fit.title} numberOfLines={atMost(4)}>
          {opportunity.title}
        </Text>
        <PartnerName
          partner={opportunity.partner}
          variant={facts}
          numberOfLines={atMost(small ? 1 : 2)}
        />
        <Inline wrap style={styles.facts}>
          <IconText icon="clock" variant={facts}>
            {formatVenueTime(opportunity, now)}
          </IconText>
          <IconText icon="map-pin" variant={facts}>
            {distance}
          </IconText>
        </Inline>
        {!small && <Divider />}
        <View style={!small && styles.interest}>
          <InterestLine opportunity={opportunity} small={small} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.deckCard,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.card,
  },
  cover: { flex: 1 },
  wholeCover: { flexGrow: 1 },
  tags: { columnGap: 6, overflow: 'hidden', alignItems: 'flex-start' },
  facts: { columnGap: space.md, rowGap: 2 },
  interest: { minHeight: 30, justifyContent: 'center' },
});
