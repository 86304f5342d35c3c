import type { Person } from '@yvo/contract';
import { findMember } from '@/api/friends';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useRemote } from '@/lib/useRemote';
import { useCollection, useMe } from '@/stores/mirror';
import { PersonRow } from './PersonRow';

interface Props {
  handle: string;
  onOptions: (person: Person) => void;
}

/** Who has a handle that was typed or scanned. The server is asked only if the device doesn't know. */
export function HandleResult({ handle, onOptions }: Props) {
  const own = useMe()?.handle === handle;
  const blocked = useCollection('blocked').some(
    (person) => person.handle === handle,
  );
  const friendship = useCollection('friendships').find(
    ({ user }) => user.handle === handle,
  );
  const search = useRemote(own || blocked || friendship ? null : handle, () =>
    findMember({ handle }),
  );
  const person = friendship?.user ?? search.data;

  if (own)
    return (
      <Notice
        accent="blue"
        message="That's your own handle. Give it to a friend so they can add you."
      />
    );
  if (blocked)
    return (
      <Notice
        accent="grey"
        message={`You blocked @${handle}. You can unblock them in Settings.`}
      />
    );
  if (person)
    return (
      <Group
        note={
          friendship?.status === 'pending' && friendship.direction === 'sent'
            ? 'Waiting for them to accept.'
            : undefined
        }
      >
        <PersonRow
          person={person}
          friendship={friendship}
          onOptions={onOptions}
        />
      </Group>
    );
  if (search.loading) return <SkeletonRows count={1} />;
  if (search.error)
    return (
      <Notice
        accent="red"
        message={search.error}
        action={{
          label: 'Try again',
          variant: 'secondary',
          onPress: search.reload,
        }}
      />
    );
  return (
    <Notice
      accent="grey"
      title={`We couldn't find @${handle}`}
      message="Check the spelling with your friend. It has to be their whole handle."
    />
  );
}
