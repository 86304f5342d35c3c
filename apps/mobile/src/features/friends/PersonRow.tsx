import { links, type Friendship, type Person } from '@yvo/contract';
import { router } from 'expo-router';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { toast } from '@/components/ui/toast';
import { firstName } from '@/lib/format';
import { useAction } from '@/lib/useAction';
import {
  acceptRequest,
  declineRequest,
  endFriendship,
  sendRequest,
} from './friendActions';

interface Props {
  person: Person;
  friendship: Friendship | undefined;
  /** Opens block and report, for someone who is not a friend. */
  onOptions: (person: Person) => void;
}

/** A member, with whatever can be done next between the two of you. */
export function PersonRow({ person, friendship, onOptions }: Props) {
  const content = {
    left: <Avatar person={person} />,
    title: person.displayName,
    subtitle: `@${person.handle}`,
  };
  if (friendship?.status === 'accepted')
    return (
      <Row {...content} onPress={() => router.push(links.friend(person.id))} />
    );
  return (
    <Row
      {...content}
      label={`${person.displayName}, @${person.handle}. Block or report`}
      onPress={() => onOptions(person)}
      actions={
        <NextStep key={person.id} person={person} request={friendship} />
      }
    />
  );
}

function NextStep({
  person,
  request,
}: {
  person: Person;
  request: Friendship | undefined;
}) {
  const { run, busy } = useAction((step: () => Promise<unknown>) => step());
  const { displayName } = person;
  const tell = ({ status }: Friendship) =>
    toast.success(
      status === 'accepted'
        ? `You and ${firstName(displayName)} are now friends.`
        : 'Request sent.',
    );

  if (!request)
    return (
      <Button
        small
        label="Add"
        icon="user-plus"
        spokenLabel={`Add ${displayName}`}
        busy={busy}
        onPress={() => run(() => sendRequest(person).then(tell))}
      />
    );
  if (request.direction === 'sent')
    return (
      <Button
        small
        label="Cancel"
        variant="secondary"
        spokenLabel={`Cancel request to ${displayName}`}
        busy={busy}
        onPress={() => run(() => endFriendship(request))}
      />
    );
  return (
    <>
      <IconButton
        icon="x"
        color="secondary"
        label={`Decline ${displayName}`}
        disabled={busy}
        onPress={() => run(() => declineRequest(request))}
      />
      <Button
        small
        label="Accept"
        spokenLabel={`Accept ${displayName}`}
        disabled={busy}
        onPress={() => run(() => acceptRequest(request).then(tell))}
      />
    </>
  );
}
