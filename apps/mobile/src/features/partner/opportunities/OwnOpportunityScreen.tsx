import { links, type OwnOpportunity } from '@yvo/contract';
import { checkInWindow, MINUTE_MS } from '@yvo/rules';
import { useState } from 'react';
import {
  cancelOpportunity,
  ownOpportunities,
  submitOpportunity,
} from '@/api/partner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Group } from '@/components/ui/Group';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row } from '@/components/ui/Row';
import { toast } from '@/components/ui/toast';
import { paths } from '@/features/staff/paths';
import { RemoteScreen } from '@/features/staff/RemoteScreen';
import { useRecord } from '@/features/staff/useRecord';
import { useAction } from '@/lib/useAction';
import { useNow } from '@/stores/clock';
import { OwnRecord } from '../OwnRecord';

function allowedOn(opportunity: OwnOpportunity, now: number) {
  const { status, startAt } = opportunity;
  const { opensAt, closesAt } = checkInWindow(opportunity);
  const published = status === 'published';
  const open = status !== 'cancelled';
  const edit = open && now < (published ? opensAt : Date.parse(startAt));
  return {
    edit,
    submit: edit && (status === 'draft' || status === 'rejected'),
    cancel: open && (!published || now < closesAt),
    lockedNote:
      open && !edit
        ? "It can't be edited once check-in opens or it starts."
        : undefined,
  };
}

export function OwnOpportunityScreen() {
  const remote = useRecord(ownOpportunities.read);
  const now = useNow(MINUTE_MS);
  const [cancelling, setCancelling] = useState(false);
  const submit = useAction(async (id: string) => {
    await submitOpportunity(id);
    toast.success('Sent to a moderator.');
    await remote.reload();
  });

  return (
    <RemoteScreen
      title="Opportunity"
      remote={remote}
      footer={(opportunity) =>
        allowedOn(opportunity, now).submit && (
          <Button
            label="Submit for vetting"
            busy={submit.busy}
            onPress={() => submit.run(opportunity.id)}
          />
        )
      }
    >
      {(opportunity) => {
        const { id, interestCount, publishedAt } = opportunity;
        const allowed = allowedOn(opportunity, now);
        return (
          <OwnRecord
            reload={remote.reload}
            shown={{
              kind: 'opportunity',
              id,
              content: opportunity,
              interestCount,
            }}
            standing={opportunity}
          >
            <Group note={allowed.lockedNote}>
              {publishedAt !== null && (
                <LinkRow
                  to={links.attendance(id)}
                  icon="users"
                  accent="green"
                  title="Check-in list"
                />
              )}
              {allowed.edit && (
                <LinkRow
                  to={paths.editOpportunity(id)}
                  icon="edit-2"
                  title="Edit"
                />
              )}
              <LinkRow
                to={paths.copyOpportunity(id)}
                icon="copy"
                accent="blue"
                title="Copy to another date"
              />
              {allowed.cancel && (
                <Row
                  icon="x-circle"
                  accent="red"
                  title="Cancel opportunity"
                  titleColor="red"
                  onPress={() => setCancelling(true)}
                />
              )}
            </Group>
            <ConfirmDialog
              open={cancelling}
              danger
              title="Cancel this opportunity?"
              message={`${publishedAt ? 'Interested members are told, and nobody can check in. ' : ''}This can't be undone.`}
              confirmLabel="Yes, cancel it"
              cancelLabel="Keep it"
              onConfirm={() => cancelOpportunity(id).then(remote.reload)}
              onClose={() => setCancelling(false)}
            />
          </OwnRecord>
        );
      }}
    </RemoteScreen>
  );
}
