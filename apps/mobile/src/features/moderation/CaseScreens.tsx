import { links, type OpenReport } from '@yvo/contract';
import {
  closeFlag,
  closeReport,
  listFlags,
  listReports,
} from '@/api/moderation';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { RemoteList } from '@/features/staff/RemoteList';
import { formatClock, formatDate } from '@/lib/format';
import { useRemotePages, type RemotePages } from '@/lib/useRemotePages';
import { CaseCard, MemberRow } from './CaseCard';
import { SuspendButton } from './SuspendButton';
import { TakeDownButton } from './TakeDownButton';

export function ReportsScreen() {
  const pages = useRemotePages('reports', listReports);
  return (
    <Screen title="Reports" scroll={false}>
      <RemoteList
        spaced
        pages={pages}
        empty={{
          icon: 'check-circle',
          accent: 'green',
          title: 'No open reports',
          message: 'What members report shows here, oldest first.',
        }}
      >
        {(report) => <ReportCard report={report} pages={pages} />}
      </RemoteList>
    </Screen>
  );
}

function ReportCard({
  report,
  pages,
}: {
  report: OpenReport;
  pages: RemotePages<OpenReport>;
}) {
  const { opportunity, member } = report;
  return (
    <CaseCard
      subject={
        opportunity ? (
          <LinkRow
            to={links.opportunity(opportunity.id)}
            icon="calendar"
            title={opportunity.title}
            subtitle={
              opportunity.status === 'cancelled' ? 'Cancelled' : 'Opportunity'
            }
          />
        ) : (
          <MemberRow member={member} />
        )
      }
      text={report.text}
      openedAt={report.createdAt}
      closeLabel="Close report"
      close={() => closeReport(report.id).then(() => pages.remove(report))}
    >
      {member && <SuspendButton member={member} onDone={pages.reload} />}
      {opportunity && (
        <TakeDownButton
          kind="opportunity"
          listing={opportunity}
          onDone={pages.reload}
        />
      )}
    </CaseCard>
  );
}

export function FlagsScreen() {
  const pages = useRemotePages('flags', listFlags);
  return (
    <Screen title="Flagged check-ins" scroll={false}>
      <RemoteList
        spaced
        pages={pages}
        empty={{
          icon: 'check-circle',
          accent: 'green',
          title: 'No open flags',
          message:
            'A check-in shows here when getting there would take more than 200 km/h.',
        }}
      >
        {(flag) => (
          <CaseCard
            subject={<MemberRow member={flag.member} />}
            text={`Checked in at ${flag.opportunityTitle} on ${formatDate(flag.capturedAt, flag.timeZone)} at ${formatClock(flag.capturedAt, flag.timeZone)}. Another of their check-ins was too far away for the time between.`}
            openedAt={flag.flaggedAt}
            closeLabel="Close flag"
            close={() => closeFlag(flag.id).then(() => pages.remove(flag))}
          />
        )}
      </RemoteList>
    </Screen>
  );
}
