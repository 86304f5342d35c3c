import { links } from '@yvo/contract';
import { Group } from '@/components/ui/Group';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { PartnerName } from '@/components/ui/PartnerName';
import { Screen } from '@/components/ui/Screen';
import { paths } from '@/features/staff/paths';
import { useMe } from '@/stores/mirror';

export function ConsoleScreen() {
  const partner = useMe()?.partner;
  return (
    <Screen title="Partner console">
      {partner && <PartnerName partner={partner} center />}
      {partner?.verified === false && (
        <Notice
          title="Not verified yet"
          message="You can draft opportunities now. Nothing can be submitted until a moderator verifies you."
        />
      )}
      <Group label="At the counter">
        <LinkRow
          to={links.counter}
          icon="maximize"
          accent="green"
          title="Check a code"
          subtitle="Scan it or type it"
        />
      </Group>
      <Group
        label="What you offer"
        note="A moderator reads everything before members see it."
      >
        <LinkRow
          to={paths.opportunities}
          icon="calendar"
          title="Opportunities"
          subtitle="Shifts, events and their check-ins"
        />
        <LinkRow
          to={paths.rewards}
          icon="gift"
          accent="gold"
          title="Rewards"
          subtitle="Stock and redemptions"
        />
        <LinkRow
          to={paths.pathways}
          icon="map"
          accent="blue"
          title="Pathways"
          subtitle="Milestones and tasks"
        />
      </Group>
      <Group label="About you">
        <LinkRow
          to={links.organisation}
          icon="briefcase"
          accent="grey"
          title="Organisation"
          subtitle="Name and logo"
        />
      </Group>
    </Screen>
  );
}
