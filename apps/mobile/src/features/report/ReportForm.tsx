import { reportTextField } from '@yvo/rules';
import { sendReport } from '@/api/reports';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { useForm } from '@/lib/useForm';

type Props = { open: boolean; onClose: () => void } & (
  | { opportunityId: string; userId?: undefined }
  | { userId: string; opportunityId?: undefined }
);

const FIELDS = { text: reportTextField };

export function ReportForm(props: Props) {
  // Words typed about one person must never turn up in a report about another.
  return <ReportDraft key={props.opportunityId ?? props.userId} {...props} />;
}

function ReportDraft({ open, onClose, ...subject }: Props) {
  const form = useForm<{ text: string }, { text: string }>(
    FIELDS,
    { text: '' },
    async ({ text }) => {
      await sendReport({ ...subject, text });
      toast.success('Thanks for telling us. A moderator will read it.');
    },
  );
  return (
    <FormSheet
      open={open}
      title={subject.userId ? 'Report this person' : 'Report this opportunity'}
      message="Only moderators read this. Nobody is told that it came from you."
      submitLabel="Send report"
      form={form}
      onClose={onClose}
    >
      <TextField label="What is wrong?" multiline {...form.text('text')} />
      <Text variant="small" color="muted">
        If you are in danger now, tell an adult you trust or call your local
        emergency number.
      </Text>
    </FormSheet>
  );
}
