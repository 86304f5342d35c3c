import {
  MUTABLE_NOTIFICATION_TYPES,
  type Me,
  type MutableNotificationType,
} from '@yvo/contract';
import { Group } from '@/components/ui/Group';
import { SettingSwitch } from '@/features/account/SettingSwitch';

const WORDS: Record<
  MutableNotificationType,
  { title: string; subtitle: string }
> = {
  new_opportunity: {
    title: 'New opportunities',
    subtitle: 'Near you, and matching your interests',
  },
  event_reminder: {
    title: 'Event reminders',
    subtitle: "Before something you're interested in",
  },
  streak: { title: 'Streaks', subtitle: 'At 4 and 8 weeks in a row' },
  milestone: { title: 'Milestones', subtitle: 'When you finish one' },
  friend_request: {
    title: 'Friend requests',
    subtitle: 'When someone asks to be your friend',
  },
  redemption: {
    title: 'Rewards',
    subtitle: 'When staff confirm one of your codes',
  },
};

export function NotificationSwitches({ me }: { me: Me }) {
  const types = MUTABLE_NOTIFICATION_TYPES.filter(
    (type) => type !== 'friend_request' || me.socialEnabled,
  );
  return (
    <Group
      label="Notifications"
      note="We always tell you if an event is cancelled or moved, or a code is refunded."
    >
      {types.map((type) => (
        <SettingSwitch
          key={type}
          {...WORDS[type]}
          value={me.pushOptIn[type]}
          change={(on) => ({ pushOptIn: { [type]: on } })}
        />
      ))}
    </Group>
  );
}
