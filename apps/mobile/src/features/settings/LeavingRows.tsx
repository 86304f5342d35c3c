import { useState } from 'react';
import { deleteAccount } from '@/api/account';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { plural } from '@/lib/format';
import { useOutboxItems } from '@/stores/outbox';
import { signOut } from '@/sync/account';

export function SignOutRow() {
  const [asking, setAsking] = useState(false);
  const waiting = useOutboxItems().length;
  return (
    <>
      <Row
        icon="log-out"
        accent="grey"
        title="Sign out"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        title="Sign out?"
        message="The next person on this phone will see nothing of yours."
        confirmLabel="Sign out"
        onConfirm={() => signOut()}
        onClose={() => setAsking(false)}
      >
        {waiting > 0 && (
          <Notice
            icon="upload-cloud"
            title={`${plural(waiting, 'change')} not synced yet`}
            message="They wait on this phone until you sign in here again. A check-in only counts if it syncs within 7 days."
          />
        )}
      </ConfirmDialog>
    </>
  );
}

export function DeleteAccountRow({ balance }: { balance: number }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row
        icon="trash-2"
        accent="red"
        title="Delete account"
        titleColor="red"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        title="Delete your account?"
        message={`You lose your ${plural(balance, 'chip')}, unused rewards, friends and service record. You are hidden at once, and your details are erased within 30 days. This can't be undone.`}
        confirmLabel="Delete my account"
        cancelLabel="Keep my account"
        danger
        onConfirm={async () => {
          await deleteAccount();
          await signOut({ deleted: true });
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
