import type { Person } from '@yvo/contract';
import { suspendMember } from '@/api/moderation';
import { toast } from '@/components/ui/toast';
import { ReasonButton } from './ReasonButton';

export function SuspendButton({
  member,
  onDone,
}: {
  member: Person;
  onDone: () => unknown;
}) {
  return (
    <ReasonButton
      small
      label="Suspend"
      title={`Suspend @${member.handle}?`}
      message="They are signed out and hidden from friends until you restore them. Reports about them close. Only moderators read the reason."
      decide={async (reason) => {
        await suspendMember(member.id, reason);
        toast.success(`@${member.handle} is suspended.`);
        await onDone();
      }}
    />
  );
}
