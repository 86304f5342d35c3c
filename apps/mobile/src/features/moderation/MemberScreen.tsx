import type { BirthYearCorrection, ModeratedMember, Role } from '@yvo/contract';
import { birthYearField, DAY_MS, reasonFields, type Fields } from '@yvo/rules';
import { useState } from 'react';
import { correctBirthYear, readMember, restoreMember } from '@/api/moderation';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { Pill } from '@/components/ui/Pill';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { RemoteScreen } from '@/features/staff/RemoteScreen';
import { useRecord } from '@/features/staff/useRecord';
import { useAction } from '@/lib/useAction';
import { useForm } from '@/lib/useForm';
import { useNow } from '@/stores/clock';
import { SuspendButton } from './SuspendButton';

const ROLE_NAMES: Record<Role, string> = {
  youth: 'Member',
  partner: 'Partner staff',
  moderator: 'Moderator',
};

export function MemberScreen() {
  const remote = useRecord(readMember);
  const restore = useAction((id: string) =>
    restoreMember(id).then(remote.reload),
  );
  return (
    <RemoteScreen title="Member" remote={remote}>
      {(member) => (
        <>
          <Stack center gap="sm">
            <Avatar person={member} size={72} />
            <Text role="heading" aria-level={2} variant="heading" center>
              {member.displayName}
            </Text>
            <Text color="secondary" center>
              @{member.handle} · {ROLE_NAMES[member.role]}
            </Text>
            {member.suspended && <Pill label="Suspended" accent="red" />}
          </Stack>
          <Stack>
            <BirthYearButton member={member} />
            {member.suspended ? (
              <Button
                small
                variant="success"
                label="Restore"
                busy={restore.busy}
                onPress={() => restore.run(member.id)}
              />
            ) : (
              <SuspendButton member={member} onDone={remote.reload} />
            )}
          </Stack>
        </>
      )}
    </RemoteScreen>
  );
}

function BirthYearButton({ member }: { member: ModeratedMember }) {
  const [open, setOpen] = useState(false);
  const thisYear = new Date(useNow(DAY_MS)).getUTCFullYear();
  const fields: Fields<BirthYearCorrection> = {
    birthYear: birthYearField(thisYear),
    ...reasonFields,
  };
  const form = useForm(
    fields,
    { birthYear: '', reason: '' },
    async (correction) => {
      await correctBirthYear(member.id, correction);
      toast.success('Birth year corrected.');
    },
  );
  return (
    <>
      <Button
        small
        variant="secondary"
        label="Correct birth year"
        onPress={() => setOpen(true)}
      />
      <FormSheet
        open={open}
        title="Correct birth year"
        message="It decides who they can be friends with. Friendships that it rules out will end."
        submitLabel="Save"
        form={form}
        onClose={() => setOpen(false)}
      >
        <TextField
          label="Birth year"
          inputMode="numeric"
          {...form.text('birthYear')}
        />
        <TextField
          label="Reason"
          hint="How you know. Only moderators read this."
          {...form.text('reason')}
        />
      </FormSheet>
    </>
  );
}
