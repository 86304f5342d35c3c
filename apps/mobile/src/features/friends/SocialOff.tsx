import { links } from '@yvo/contract';
import { SOCIAL_MIN_AGE, socialFromYear } from '@yvo/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useMe } from '@/stores/mirror';

/** Why this account has no friends or feed. */
export function SocialOff() {
  const me = useMe();
  if (!me?.birthYear) return null;
  if (me.role !== 'youth') {
    const partner = me.role === 'partner';
    return (
      <EmptyState
        icon="shield"
        accent="gold"
        title="Staff have no feed"
        message="To keep young people safe, staff accounts can't add friends or see what members do."
        action={{
          label: partner ? 'Open the partner console' : 'Open moderator mode',
          onPress: () =>
            router.navigate(partner ? links.partnerConsole : links.moderation),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="shield"
      accent="green"
      title={`Friends start in ${socialFromYear(me.birthYear)}`}
      message={`To keep you safe, friends and the feed stay off until we're sure you're ${SOCIAL_MIN_AGE}. Other members can't find you.`}
      action={{
        label: 'Find something to do',
        onPress: () => router.navigate(links.discover),
      }}
    />
  );
}

/** Stands in for a screen about friends that a link opened on an account without them. */
export function SocialGate({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return useMe()?.socialEnabled ? (
    children
  ) : (
    <Screen title={title}>
      <SocialOff />
    </Screen>
  );
}
