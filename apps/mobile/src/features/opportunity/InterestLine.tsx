import { StyleSheet } from 'react-native';
import { AvatarStack } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { interestWords, type Interest } from './standing';

interface Props {
  opportunity: Interest;
  small?: boolean;
}

/** Friends' avatars and the interest count. */
export function InterestLine({ opportunity, small }: Props) {
  const { count, rest } = interestWords(opportunity);
  const friends = opportunity.friendsInterested;
  return (
    <Inline style={styles.line}>
      {friends.length > 0 ? (
        <AvatarStack people={friends} size={small ? 24 : 26} />
      ) : (
        <Icon name="users" size={15} color="secondary" />
      )}
      <Text
        variant={small ? 'small' : 'body'}
        color="secondary"
        numberOfLines={2}
        style={styles.words}
      >
        <Text color="text" strong>
          {count}
        </Text>
        {rest}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6, flexShrink: 1 },
  words: { flexShrink: 1 },
});
