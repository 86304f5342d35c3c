import type { Person } from '@yvo/contract';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/toast';
import { ReportForm } from '@/features/report/ReportForm';
import { firstName } from '@/lib/format';
import { useCollection } from '@/stores/mirror';
import { blockMember, endFriendship } from './friendActions';
import { sortFriendships } from './selectors';

interface Props {
  person: Person;
  onClose: () => void;
  /** After unfriending or blocking. */
  onGone?: () => void;
}

/** Unfriend, block or report one member. Mount it to open it. */
export function PersonSheet({ person, onClose, onGone }: Props) {
  const [step, setStep] = useState<'menu' | 'unfriend' | 'block' | 'report'>(
    'menu',
  );
  const friendship = sortFriendships(useCollection('friendships')).friends.find(
    ({ user }) => user.id === person.id,
  );
  const name = firstName(person.displayName);

  function done(message: string) {
    toast.success(message);
    onGone?.();
  }

  return (
    <>
      <Sheet
        open={step === 'menu'}
        title={person.displayName}
        onClose={onClose}
      >
        <Group>
          {friendship && (
            <Row
              icon="user-minus"
              accent="grey"
              title="Remove friend"
              onPress={() => setStep('unfriend')}
            />
          )}
          <Row
            icon="slash"
            accent="red"
            title="Block"
            subtitle="They can't find you or see you"
            onPress={() => setStep('block')}
          />
          <Row
            icon="flag"
            title="Report"
            subtitle="Tell a moderator what happened"
            onPress={() => setStep('report')}
          />
        </Group>
      </Sheet>
      <ConfirmDialog
        open={step === 'unfriend'}
        danger
        title={`Remove ${name}?`}
        message="You'll stop seeing each other's activity. We won't tell them."
        confirmLabel="Remove friend"
        onConfirm={async () => {
          if (friendship) await endFriendship(friendship);
          done(`${name} is no longer your friend.`);
        }}
        onClose={onClose}
      />
      <ConfirmDialog
        open={step === 'block'}
        danger
        title={`Block ${name}?`}
        message="They won't be able to find you, ask to be friends or see your activity. We won't tell them. You can unblock them in Settings."
        confirmLabel="Block"
        onConfirm={() =>
          blockMember(person).then(() => done(`${name} is blocked.`))
        }
        onClose={onClose}
      />
      <ReportForm
        open={step === 'report'}
        userId={person.id}
        onClose={onClose}
      />
    </>
  );
}
