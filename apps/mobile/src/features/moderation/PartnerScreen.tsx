import type { PartnerWithStaff, StaffAccount } from '@yvo/contract';
import { contactFields } from '@yvo/rules';
import { useState } from 'react';
import {
  inviteStaff,
  readPartner,
  removeStaff,
  setPartnerVerified,
} from '@/api/moderation';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormSheet } from '@/components/ui/FormSheet';
import { Group } from '@/components/ui/Group';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { RemoteScreen } from '@/features/staff/RemoteScreen';
import { useRecord } from '@/features/staff/useRecord';
import { useForm } from '@/lib/useForm';
import { LiveListings } from './LiveListings';

interface Props {
  partner: PartnerWithStaff;
  reload: () => Promise<void>;
}

const VERIFY = {
  title: 'Verify this partner?',
  message:
    'Members see the gold mark, and its staff can submit. Check first that it is who it says, and safe for young people.',
  confirmLabel: 'Verify',
};
const UNVERIFY = {
  title: 'Remove verification?',
  message:
    'Its staff can no longer submit, and nothing of theirs can be approved. What is live stays live.',
  confirmLabel: 'Remove verification',
};

export function PartnerScreen() {
  const remote = useRecord(readPartner);
  return (
    <RemoteScreen title="Partner" remote={remote}>
      {(partner) => (
        <>
          <Stack gap="sm">
            <Inline>
              <Pill
                label={partner.verified ? 'Verified' : 'Not verified'}
                accent={partner.verified ? 'gold' : 'grey'}
              />
            </Inline>
            <Text role="heading" aria-level={2} variant="heading">
              {partner.name}
            </Text>
          </Stack>
          <StaffList partner={partner} reload={remote.reload} />
          <Verification partner={partner} reload={remote.reload} />
          <LiveListings partnerId={partner.id} />
        </>
      )}
    </RemoteScreen>
  );
}

function Verification({ partner: { id, verified }, reload }: Props) {
  const [asking, setAsking] = useState(false);
  const words = verified ? UNVERIFY : VERIFY;
  return (
    <>
      <Button
        variant={verified ? 'danger' : 'primary'}
        label={words.confirmLabel}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        {...words}
        open={asking}
        danger={verified}
        onConfirm={() => setPartnerVerified(id, !verified).then(reload)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

function StaffList({ partner, reload }: Props) {
  const [inviting, setInviting] = useState(false);
  const [removing, setRemoving] = useState<StaffAccount>();
  const form = useForm(contactFields, { contact: '' }, async (typed) => {
    const { contact, messageSent } = await inviteStaff(
      partner.id,
      typed.contact,
    );
    if (messageSent) toast.success(`Invitation sent to ${contact}.`);
    else
      toast.info(
        `Added, but no message went out. Ask them to sign in with ${contact}.`,
      );
    await reload();
  });

  return (
    <>
      <Group label="Staff">
        {partner.staff.map((account) => (
          <Row
            key={account.id}
            icon={account.displayName ? 'user' : 'mail'}
            accent="blue"
            title={account.displayName ?? 'Invited'}
            subtitle={account.contact}
            actions={
              <IconButton
                icon="user-minus"
                color="red"
                label={`Remove ${account.contact}`}
                onPress={() => setRemoving(account)}
              />
            }
          />
        ))}
        <Row
          icon="user-plus"
          title="Invite staff"
          onPress={() => setInviting(true)}
        />
      </Group>
      <FormSheet
        open={inviting}
        title="Invite staff"
        message="They sign in with this contact. It can't be one that a member already uses."
        submitLabel="Send invitation"
        form={form}
        onClose={() => setInviting(false)}
      >
        <TextField
          label="Their email or phone"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          {...form.text('contact')}
        />
      </FormSheet>
      {removing && (
        <ConfirmDialog
          open
          danger
          title="Remove from staff?"
          message={`${removing.contact} is signed out and loses the console of ${partner.name}.`}
          confirmLabel="Remove"
          onConfirm={() => removeStaff(partner.id, removing.id).then(reload)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
