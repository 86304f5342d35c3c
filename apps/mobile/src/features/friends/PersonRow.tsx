import { links, type Friendship, type Person } from '@yvo/contract';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { toast } from '@/components/ui/toast';
import { space } from '@/constants/tokens';
import { firstName } from '@/lib/format';
import { useAction } from '@/lib/useAction';
import { ButtonPair } from './ButtonPair';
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

export const personContent = (person: Person) => ({
  left: <Avatar person={person} />,
  title: person.displayName,
  subtitle: `@${person.handle}`,
});

/** A member, with whatever can be done next between the two of you. */
export function PersonRow(props: Props) {
  const { person, friendship } = props;
  return friendship?.status === 'accepted' ? (
    <Row
      {...personContent(person)}
      onPress={() => router.push(links.friend(person.id))}
    />
  ) : (
    // The key keeps a recycled row from showing another member's action as busy.
    <NotYetFriend key={person.id} {...props} />
  );
}

function announce({ status, user }: Friendship) {
  toast.success(
    status === 'accepted'
      ? `You and ${firstName(user.displayName)} are now friends.`
      : 'Request sent.',
  );
}

function NotYetFriend({ person, friendship: request, onOptions }: Props) {
  const { run, busy } = useAction((step: () => Promise<unknown>) => step());
  const name = person.displayName;
  const row = {
    ...personContent(person),
    label: `${name}, @${person.handle}. Block or report`,
    onPress: () => onOptions(person),
  };

  if (request?.direction === 'received')
    return (
      <View style={styles.request}>
        <Row
          {...row}
          right={<Icon name="more-horizontal" color="secondary" />}
        />
        <ButtonPair
          left={{
            label: 'Decline',
            spokenLabel: `Decline ${name}`,
            disabled: busy,
            onPress: () => run(() => declineRequest(request)),
          }}
          right={{
            label: 'Accept',
            spokenLabel: `Accept ${name}`,
            variant: 'primary',
            disabled: busy,
            onPress: () => run(() => acceptRequest(request).then(announce)),
          }}
        />
      </View>
    );
  return (
    <Row
      {...row}
      actions={
        request ? (
          <Button
            small
            label="Cancel"
            variant="secondary"
            spokenLabel={`Cancel request to ${name}`}
            busy={busy}
            onPress={() => run(() => endFriendship(request))}
          />
        ) : (
          <Button
            small
            label="Add"
            icon="user-plus"
            spokenLabel={`Add ${name}`}
            busy={busy}
            onPress={() => run(() => sendRequest(person).then(announce))}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ request: { paddingBottom: space.md } });
