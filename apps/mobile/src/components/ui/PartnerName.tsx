import type { PartnerSummary } from '@yvo/contract';
import { StyleSheet, View } from 'react-native';
import { radii } from '@/constants/tokens';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Inline } from './Stack';
import { Text } from './Text';

interface Props {
  partner: Omit<PartnerSummary, 'id'>;
  center?: boolean;
  variant?: 'body' | 'small';
  numberOfLines?: number;
}

export function PartnerName({ partner, center, ...text }: Props) {
  return (
    <Inline center={center} style={styles.line}>
      {partner.logoUrl ? (
        <Picture path={partner.logoUrl} style={styles.logo} />
      ) : null}
      <Text
        {...text}
        color={partner.verified ? 'gold' : 'secondary'}
        style={styles.name}
      >
        {partner.name}
      </Text>
      {partner.verified && (
        <View accessible role="img" aria-label="Verified partner">
          <Icon name="check-circle" size={14} color="gold" />
        </View>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6 },
  logo: { width: 20, height: 20, borderRadius: radii.pill },
  name: { flexShrink: 1, minWidth: 0 },
});
