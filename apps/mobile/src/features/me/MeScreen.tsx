import { links, type Me } from '@yvo/contract';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Figure } from '@/components/ui/Figure';
import { Group } from '@/components/ui/Group';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow } from '@/components/ui/LinkRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ChipCard } from '@/features/chips/ChipCard';
import { TabScreen } from '@/features/shell/TabScreen';
import { formatNumber } from '@/lib/format';
import { useCollection, useMe } from '@/stores/mirror';
import { refresh } from '@/sync/pull';

export function MeScreen() {
  const me = useMe();
  if (!me) return null;
  return (
    <TabScreen
      title="Me"
      actions={
        <IconButton
          icon="edit-2"
          label="Edit profile"
          onPress={() => router.push(links.editProfile)}
        />
      }
    >
      <ScrollBody onRefresh={() => refresh()}>
        <Identity me={me} />
        <StaffMenu me={me} />
        <Figures />
        <ChipCard />
        <Group label="Your growth">
          <LinkRow
            to={links.pathways}
            icon="map"
            accent="gold"
            title="Pathways"
            subtitle="Finish milestones for bonus chips"
          />
          <LinkRow
            to={links.impact}
            icon="heart"
            accent="green"
            title="Impact"
            subtitle="Your hours and service record"
          />
          <LinkRow
            to={links.progress}
            icon="bar-chart-2"
            accent="blue"
            title="Progress"
            subtitle="Week by week"
          />
        </Group>
        <Group label="Account">
          {me.socialEnabled && (
            <LinkRow
              to={links.friends}
              icon="users"
              accent="blue"
              title="Friends"
            />
          )}
          <LinkRow
            to={links.settings}
            icon="settings"
            accent="grey"
            title="Settings"
          />
        </Group>
      </ScrollBody>
    </TabScreen>
  );
}

function Identity({ me }: { me: Me }) {
  const displayName = me.displayName ?? '';
  return (
    <Stack center>
      <Avatar person={{ id: me.id, displayName }} size={76} ringed />
      <Stack gap="xs" style={styles.names}>
        <Text variant="heading" center>
          {displayName}
        </Text>
        <Text color="muted" center selectable>
          @{me.handle}
        </Text>
      </Stack>
    </Stack>
  );
}

function Figures() {
  const [impact] = useCollection('impact');
  const [progress] = useCollection('progress');
  const shown = (value: number | undefined) =>
    value === undefined ? '–' : formatNumber(value);
  return (
    <Inline style={styles.figures}>
      <Figure label="Check-ins" value={shown(impact?.allTime.attended)} />
      <Figure label="Hours" value={shown(impact?.allTime.hours)} />
      <Figure label="Week streak" value={shown(progress?.streakWeeks)} />
    </Inline>
  );
}

function StaffMenu({ me }: { me: Me }) {
  if (me.role === 'youth') return null;
  return (
    <Group label="Staff">
      {me.role === 'partner' ? (
        <LinkRow
          to={links.partnerConsole}
          icon="briefcase"
          accent="gold"
          title="Partner console"
          subtitle={me.partner?.name}
        />
      ) : (
        <LinkRow
          to={links.moderation}
          icon="shield"
          accent="gold"
          title="Moderator mode"
          subtitle="Vetting, reports and partners"
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  names: { alignSelf: 'stretch' },
  figures: { alignItems: 'flex-start' },
});
