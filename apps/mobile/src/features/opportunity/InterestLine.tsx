import { StyleSheet, View } from 'react-native';
import { AvatarStack } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/components/ui/useCramped';
import { interestWords, type Interest } from './standing';

interface Props {
  opportunity: Interest;
  small?: boolean;
}

/** Friends' avatars and the interest count. */
export function InterestLine({ opportunity, small }: Props) {
  const { count, rest } = interestWords(opportunity);
  const friends = opportunity.friendsInterested;
  const variant = small ? 'small' : 'body';
  const cramped = useCramped();
  return (
    <Inline style={styles.line}>
      {friends.length > 0 ? (
        <AvatarStack
          people={cramped ? friends.slice(0, 1) : friends}
          size={small ? 24 : 26}
        />
      ) : (
        <Icon name="users" size={15} color="secondary" />
      )}
      {/* Two texts, so that names with no room beside the count go below it together. */}
      <View style={styles.words}>
        {count ? (
          <Text variant={variant} strong>
            {count}
          </Text>
        ) : null}
        {rest ? (
          <Text variant={variant} color="secondary" style={styles.names}>
            {rest}
          </Text>
        ) : null}
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6, flexShrink: 1 },
  words: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap' },
  names: { flexShrink: 1, minWidth: 0 },
});
