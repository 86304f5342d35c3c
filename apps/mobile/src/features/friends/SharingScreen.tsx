import { ACTIVITY_TYPES, type ActivityType } from '@yvo/contract';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import type { RowContentProps } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SettingSwitch } from '@/features/account/SettingSwitch';
import { useMe } from '@/stores/mirror';
import { SocialGate } from './SocialOff';

const SWITCHES: Record<ActivityType, RowContentProps> = {
  checked_in: {
    icon: 'map-pin',
    accent: 'green',
    title: 'Check-ins',
    subtitle: 'What you turned up to, and when',
  },
  interested: {
    icon: 'heart',
    accent: 'amber',
    title: 'Interests',
    subtitle: 'In their feed, and on cards and calendars',
  },
  redeemed: {
    icon: 'gift',
    accent: 'blue',
    title: 'Rewards',
    subtitle: 'What you redeemed, but never its code',
  },
};

export function SharingScreen() {
  const sharing = useMe()?.sharing;
  return (
    <SocialGate title="Sharing">
      <Screen title="Sharing">
        <Group
          label="What your friends see"
          note="Switching one off also hides what you shared before."
        >
          {ACTIVITY_TYPES.map((type) => (
            <SettingSwitch
              key={type}
              {...SWITCHES[type]}
              value={sharing?.[type] ?? false}
              change={(on) => ({ sharing: { [type]: on } })}
            />
          ))}
        </Group>
        <Notice
          icon="lock"
          accent="blue"
          title="Always private"
          message="Friends never see your passes, balance, codes, contact, birth year or GPS position."
        />
      </Screen>
    </SocialGate>
  );
}
