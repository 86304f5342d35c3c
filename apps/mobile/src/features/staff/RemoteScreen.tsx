import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ErrorState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useOnReturn } from '@/lib/useOnReturn';
import { onLive } from '@/sync/live';

interface Remote<Data> {
  data: Data | undefined;
  error: string | undefined;
  reload(): Promise<void>;
}

export function LoadingScreen({
  title,
  remote,
}: {
  title: string;
  remote: Remote<unknown>;
}) {
  return (
    <Screen title={title}>
      {remote.error ? (
        <ErrorState message={remote.error} onRetry={remote.reload} />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}

interface Props<Data> {
  title: string;
  remote: Remote<Data>;
  footer?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** A staff screen about one record, read from the server. A failed reload keeps it on screen. */
export function RemoteScreen<Data>({
  title,
  remote,
  footer,
  children,
}: Props<Data>) {
  const { data, error, reload } = remote;
  useOnReturn(reload);
  // A moderator's decision arrives as a notification.
  const onNotified = useEffectEvent(reload);
  useEffect(() => onLive('notification', () => void onNotified()), []);
  if (data === undefined)
    return <LoadingScreen title={title} remote={remote} />;
  return (
    <Screen title={title} onRefresh={reload} footer={footer?.(data)}>
      {error ? <Notice accent="red" message={error} /> : null}
      {children(data)}
    </Screen>
  );
}
