import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import type { MirrorName } from '@/stores/core/held';
import { useLoaded, useLoadFailed } from '@/stores/mirror';
import { refresh } from '@/sync/pull';

interface Props {
  name: MirrorName;
  skeleton?: ReactNode;
  children: ReactNode;
}

/** A skeleton, or an error, until a mirrored list has arrived for the first time. */
export function UntilLoaded({
  name,
  skeleton = <SkeletonRows />,
  children,
}: Props) {
  const loaded = useLoaded(name);
  const failed = useLoadFailed(name);
  if (failed)
    return (
      <ErrorState
        message="Connect once, and this will be here offline too."
        onRetry={() => refresh(name)}
      />
    );
  return loaded ? children : skeleton;
}
