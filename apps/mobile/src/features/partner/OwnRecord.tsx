import type { Change, VettedContent, VettedKind } from '@yvo/contract';
import { titleOf } from '@yvo/rules';
import { useState, type ReactNode } from 'react';
import { discardChange } from '@/api/partner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { Headline } from '@/components/ui/Headline';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Inline, Stack } from '@/components/ui/Stack';
import { DifferenceList } from '@/features/staff/FactLists';
import { differences, pictureOf } from '@/features/staff/facts';
import { Preview, type ShownOf } from '@/features/staff/Preview';
import { usePicture } from '@/features/staff/usePicture';
import { useMe } from '@/stores/mirror';
import { isLive, remarkOn, STATUS_LOOKS, type Standing } from './standing';

type Unowned = {
  [Kind in VettedKind]: Omit<ShownOf<Kind>, 'partner'>;
}[VettedKind];

interface Props {
  shown: Unowned;
  standing: Standing & { change: Change<VettedContent[VettedKind]> | null };
  reload: () => Promise<void>;
  /** What can be done with it. */
  children?: ReactNode;
}

/** One of the partner's records: where it stands, what can be done, and how it looks. */
export function OwnRecord({ shown, standing, reload, children }: Props) {
  const partner = useMe()?.partner;
  const picture = usePicture(pictureOf(shown.content));
  const [discarding, setDiscarding] = useState(false);
  const remark = remarkOn(standing);
  return (
    <>
      <Stack gap="sm">
        <Inline>
          <Pill {...STATUS_LOOKS[standing.status]} />
        </Inline>
        <Headline>{titleOf(shown.content)}</Headline>
      </Stack>
      {remark && <Notice {...remark} />}
      {standing.change && (
        <Stack gap="xs">
          <DifferenceList
            differences={differences(
              shown.kind,
              shown.content,
              standing.change.content,
            )}
          />
          {standing.change.state !== 'lapsed' && (
            <Button
              variant="quiet"
              label="Discard this change"
              onPress={() => setDiscarding(true)}
            />
          )}
        </Stack>
      )}
      <ConfirmDialog
        open={discarding}
        danger
        title="Discard this change?"
        message="The approved version stays as it is."
        confirmLabel="Discard"
        onConfirm={() =>
          discardChange(shown.kind, shown.id, shown.content).then(reload)
        }
        onClose={() => setDiscarding(false)}
      />
      {children}
      <GroupLabel>
        {isLive(standing) ? 'The approved version' : 'Preview'}
      </GroupLabel>
      {partner && (
        <Preview shown={{ ...shown, partner }} picture={picture.data} />
      )}
    </>
  );
}
