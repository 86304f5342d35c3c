import { links } from '@yvo/contract';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/tokens';
import { formatAgo } from '@/lib/format';
import { deedOf, namesOf, type Story } from './selectors';
import { INDENT, SubjectCard } from './SubjectCard';

interface Props {
  story: Story;
  nowMs: number;
  /** Whether the reader is interested in the story's opportunity. */
  mine: boolean;
}

export function StoryRow({ story, nowMs, mine }: Props) {
  const { event } = story;
  const names = namesOf(story.people);
  return (
    <View role="article" style={styles.row}>
      <Touchable
        label={`${event.user.displayName}'s page`}
        onPress={() => router.navigate(links.friend(event.user.id))}
        style={styles.avatar}
      >
        <Avatar person={event.user} size={38} />
      </Touchable>
      <Text>
        {names.map((name, at) => (
          <Fragment key={at}>
            {at > 0 && (at === names.length - 1 ? ' and ' : ', ')}
            <Text strong>{name}</Text>
          </Fragment>
        ))}
        {` ${deedOf(story, nowMs)}`}
      </Text>
      <Text variant="small" color="muted">
        {formatAgo(event.createdAt, nowMs)}
      </Text>
      <SubjectCard event={event} nowMs={nowMs} mine={mine} />
    </View>
  );
}

const PADDING = 14;

const styles = StyleSheet.create({
  row: {
    paddingLeft: INDENT,
    paddingVertical: PADDING,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  avatar: { position: 'absolute', top: PADDING, left: 0 },
});
