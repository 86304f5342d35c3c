import type { ListingKind } from '@yvo/contract';
import { takeDown } from '@/api/moderation';
import { toast } from '@/components/ui/toast';
import { ReasonButton } from './ReasonButton';

const EFFECTS: Record<ListingKind, string> = {
  opportunity:
    'Members stop seeing what and where it is, and reports about it close.',
  reward: 'It leaves the shop, and unused codes are refunded.',
  pathway: 'Its tasks stop counting. Members keep the chips they earned.',
};

interface Props {
  kind: ListingKind;
  listing: { id: string; title: string };
  onDone: () => Promise<void>;
}

export function TakeDownButton({
  kind,
  listing: { id, title },
  onDone,
}: Props) {
  return (
    <ReasonButton
      small
      label="Take down"
      title={`Take down ${title}?`}
      message={`${EFFECTS[kind]} This can't be undone. The partner reads your reason, so don't say who told you.`}
      decide={async (reason) => {
        await takeDown(kind, id, reason);
        toast.success(`Taken down: ${title}`);
        await onDone();
      }}
    />
  );
}
