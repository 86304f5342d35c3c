import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { SetupScreen } from '@/features/profile/SetupScreen';
import { SignInScreen } from '@/features/sign-in/SignInScreen';
import { useLoadFailed, useMe } from '@/stores/mirror';
import { useSession } from '@/stores/session';
import { signOut } from '@/sync/account';
import { refresh } from '@/sync/pull';
import { ResumeAfterExpiry } from './ResumeAfterExpiry';

/**
 * Sign-in and setup stand in for the routes instead of being routes. The address is never
 * redirected, so a link that opened the app is still there once the member is in.
 */
export function AccountGate({ children }: { children: ReactNode }) {
  const status = useSession((session) => session.status);
  const me = useMe();
  if (status === 'starting') return null;
  if (status === 'signedOut') return <SignInScreen />;
  if (!me) return <FirstLoad />;
  if (!me.hasProfile) return <SetupScreen me={me} />;
  return (
    <>
      {children}
      <ResumeAfterExpiry userId={me.id} />
    </>
  );
}

function FirstLoad() {
  const failed = useLoadFailed('me');
  if (!failed)
    return (
      <Screen leave="none">
        <SkeletonRows />
      </Screen>
    );
  return (
    <Screen
      leave="none"
      footer={
        <Button label="Sign out" variant="quiet" onPress={() => signOut()} />
      }
    >
      <ErrorState
        title="Can't reach the server"
        message="Connect once to load your account. After that the app works offline."
        onRetry={() => refresh()}
      />
    </Screen>
  );
}
