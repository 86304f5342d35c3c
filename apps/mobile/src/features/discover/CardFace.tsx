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
import type { Size } from './swipePhysics';

/** By the card's height in lines of text, so that large text gets the layout of a small phone. The cover takes what is left. */
const FITS = [
  {
    from: 700,
    title: 'title',
    lines: 4,
    icon: 132,
    padding: 24,
    gap: 12,
    tags: true,
  },
  {
    from: 450,
    title: 'heading',
    lines: 4,
    icon: 84,
    padding: 18,
    gap: 10,
    tags: true,
  },
  {
    from: 315,
    title: 'subheading',
    lines: 4,
    icon: 44,
    padding: 14,
    gap: 5,
    tags: true,
  },
  {
    from: 235,
    title: 'subheading',
    lines: 2,
    icon: 32,
    padding: 12,
    gap: 4,
    tags: false,
  },
] as const;
const LEAST = { ...FITS[3], lines: 1, padding: 8, gap: 0 };

interface Props {
  opportunity: Opportunity;
  distance: string;
  now: number;
  size: Size;
}

export function CardFace({ opportunity, distance, now, size }: Props) {
  const fontScale = useFontScale();
  const cramped = useCramped();
  const ownTags = useMe()?.interestTags ?? [];
  const fit = FITS.find(({ from }) => size.height / fontScale >= from) ?? LEAST;
  const small = fit.title === 'subheading';
  const tagLine = typeScale.label.lineHeight * fontScale + 2 * space.xs;
  return (
    <View style={styles.face}>
      <OpportunityCover
        opportunity={opportunity}
        iconSize={fit.icon}
        style={styles.cover}
      />
      <View style={{ padding: fit.padding, gap: fit.gap }}>
        {fit.tags && (
          <Inline wrap style={[styles.tags, { maxHeight: tagLine }]}>
            {ownTagsFirst(opportunity.tags, ownTags).map((tag) => (
              <TagPill key={tag} tag={tag} />
            ))}
          </Inline>
        )}
        <Text variant={fit.title} numberOfLines={fit.lines}>
          {opportunity.title}
        </Text>
        <PartnerName partner={opportunity.partner} />
        <Inline wrap={fit.tags || cramped} style={styles.facts}>
          <IconText icon="clock" numberOfLines={fit.tags ? 2 : 1}>
            {formatVenueTime(opportunity, now)}
          </IconText>
          <View>
            <IconText icon="map-pin">{distance}</IconText>
          </View>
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
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.deckCard,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.card,
  },
  cover: { flex: 1 },
  tags: { columnGap: 6, overflow: 'hidden', alignItems: 'flex-start' },
  facts: { columnGap: space.md, rowGap: 2 },
  interest: { minHeight: 30, justifyContent: 'center' },
});
