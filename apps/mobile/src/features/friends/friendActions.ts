import type { Friendship, Person } from '@yvo/contract';
import {
  deleteBlock,
  deleteFriendship,
  postAnswer,
  postBlock,
  postFriendship,
} from '@/api/friends';
import { patchCollection, refresh } from '@/sync/pull';

// Each action needs a connection, and throws a failure that can be shown.

/** Refreshes after a failure too: the other member may have acted first, or only the reply was lost. */
const thenRefresh = <Result>(request: Promise<Result>) =>
  request.finally(
    () =>
      void refresh(
        'friendships',
        'blocked',
        'notifications',
        'inbox',
        'opportunities',
        'feed',
      ),
  );

function show(friendship: Friendship): Friendship {
  patchCollection('friendships', (rows) => [
    friendship,
    ...rows.filter(({ user }) => user.id !== friendship.user.id),
  ]);
  return friendship;
}

function forget({ id: userId }: Person) {
  const isOther = ({ user }: { user: Person }) => user.id !== userId;
  patchCollection('friendships', (rows) => rows.filter(isOther));
  patchCollection('feed', (rows) => rows.filter(isOther));
}

export const sendRequest = ({ handle }: Person) =>
  thenRefresh(postFriendship({ handle }).then(show));

export const acceptRequest = ({ id }: Friendship) =>
  thenRefresh(postAnswer(id, 'accept').then(show));

export const declineRequest = ({ id, user }: Friendship) =>
  thenRefresh(postAnswer(id, 'decline').then(() => forget(user)));

/** Unfriends, or takes a request back. */
export const endFriendship = ({ id, user }: Friendship) =>
  thenRefresh(deleteFriendship(id).then(() => forget(user)));

export const blockMember = (person: Person) =>
  thenRefresh(postBlock({ userId: person.id }).then(() => forget(person)));

export async function unblockMember({ id }: Person) {
  await deleteBlock(id);
  patchCollection('blocked', (rows) => rows.filter((row) => row.id !== id));
  void refresh('blocked');
}
