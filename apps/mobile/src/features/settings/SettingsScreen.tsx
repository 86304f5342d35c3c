import { links } from '@yvo/contract';
import { Group } from '@/components/ui/Group';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { PushPrompt } from '@/features/notifications/PushPrompt';
import { LocationRow } from '@/features/check-in/LocationRow';
import { useMe } from '@/stores/mirror';
import { DeleteAccountRow, SignOutRow } from './LeavingRows';
import { NotificationSwitches } from './NotificationSwitches';

export function SettingsScreen() {
  const me = useMe();
  if (!me) return null;
  return (
    <Screen title="Settings">
      <Group label="Near you">
        <LinkRow
          to={links.homeArea}
          icon="home"
          title="Home area"
          subtitle={`Within ${me.radiusKm} km of ${me.homeName ?? 'home'}`}
        />
        <LocationRow />
      </Group>
      <PushPrompt explainBlocked />
      <NotificationSwitches me={me} />
      {me.socialEnabled && (
        <Group label="Privacy">
          <LinkRow
            to={links.sharing}
            icon="eye"
            accent="blue"
            title="Sharing"
            subtitle="What your friends see"
          />
          <LinkRow
            to={links.blocked}
            icon="slash"
            accent="grey"
            title="Blocked members"
          />
        </Group>
      )}
      <Group label="Account">
        <LinkRow
          to={links.changeContact}
          icon="at-sign"
          accent="blue"
          title="Email or phone"
          subtitle={me.contact}
        />
        <SignOutRow />
        <DeleteAccountRow balance={me.balance} />
      </Group>
    </Screen>
  );
}
