import type { AppNotification } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { listNotifications } from '@/api/notifications';
import { Button } from '@/components/ui/Button';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { withDayHeadings } from '@/lib/format';
import { useNow } from '@/stores/clock';
import { useLoaded, useLoadFailed } from '@/stores/mirror';
import { useUnreadCount } from '@/stores/notifications';
import { refresh } from '@/sync/pull';
import { useOlderPages } from '@/sync/useOlderPages';
import { markAllRead, markRead } from './markRead';
import { NotificationRow } from './NotificationRow';
import { openTarget } from './openTarget';
import { PushPrompt } from './PushPrompt';
import { useUnreadTest } from './useUnreadTest';

const reload = () => refresh('notifications', 'inbox');

export function NotificationsScreen() {
  const pages = useOlderPages('notifications', listNotifications);
  const isUnread = useUnreadTest();
  const unreadCount = useUnreadCount();
  const now = useNow(MINUTE_MS);

  function open(notification: AppNotification) {
    if (isUnread(notification)) void markRead(notification.id);
    openTarget(notification.target);
  }

  return (
    <Screen title="Notifications" scroll={false}>
      <List
        data={withDayHeadings(pages.rows, (row) => row.createdAt, now)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) =>
          row.type === 'day' ? (
            <GroupLabel spaced>{row.label}</GroupLabel>
          ) : (
            <NotificationRow
              notification={row.item}
              unread={isUnread(row.item)}
              now={now}
              onOpen={() => open(row.item)}
              onRead={() => void markRead(row.item.id)}
            />
          )
        }
        header={
          <Stack>
            <PushPrompt />
            {pages.rows.length > 0 && (
              <Inline between wrap>
                <Text color="secondary" aria-live="polite">
                  {unreadCount > 0 ? `${unreadCount} unread` : 'All read'}
                </Text>
                <Button
                  small
                  variant="secondary"
                  icon="check"
                  label="Mark all read"
                  disabled={unreadCount === 0}
                  onPress={markAllRead}
                />
              </Inline>
            )}
          </Stack>
        }
        empty={<NothingYet />}
        onRefresh={reload}
        onEndReached={pages.loadMore}
        loadingMore={pages.loading}
        {...(pages.failed && {
          ListFooterComponent: (
            <Notice
              message="Older notifications need a connection."
              action={{ label: 'Try again', onPress: pages.loadMore }}
            />
          ),
        })}
      />
    </Screen>
  );
}

function NothingYet() {
  const loaded = useLoaded('notifications');
  const failed = useLoadFailed('notifications');
  if (failed) {
    return (
      <ErrorState
        message="Connect once, and your notifications will be here offline too."
        onRetry={reload}
      />
    );
  }
  if (!loaded) return <SkeletonRows />;
  return (
    <EmptyState
      icon="bell"
      title="Nothing yet"
      message="Reminders, friend requests and new things near you will show here."
    />
  );
}
