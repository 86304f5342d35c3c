import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { stores } from '@/stores/instance';

let interrupted: { userId: string; path: string } | undefined;

/**
 * A session that the server ends takes the screens with it, perhaps just after a link opened one.
 * The same member goes back there after signing in again.
 */
export function ResumeAfterExpiry({ userId }: { userId: string }) {
  const path = usePathname();

  useEffect(() => {
    if (interrupted?.userId === userId) router.replace(interrupted.path);
    interrupted = undefined;
  }, [userId]);

  useEffect(
    () =>
      stores.session.subscribe(({ expired }) => {
        if (expired) interrupted ??= { userId, path };
      }),
    [userId, path],
  );

  return null;
}
