import type { ComponentProps, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { List, type ListRef } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Stack } from '@/components/ui/Stack';
import { space } from '@/constants/tokens';
import { useOnReturn } from '@/lib/useOnReturn';
import type { RemotePages } from '@/lib/useRemotePages';

interface Props<Item> {
  pages: RemotePages<Item>;
  header?: ReactNode;
  empty: ComponentProps<typeof EmptyState>;
  /** Room between rows, for cards. */
  spaced?: boolean;
  ref?: Ref<ListRef<Item>>;
  children: (item: Item) => ReactElement;
}

/** A staff list, read from the server, with its loading, empty and failed states. */
export function RemoteList<Item extends { id: string | number }>({
  pages,
  header,
  empty,
  spaced,
  ref,
  children,
}: Props<Item>) {
  const { items, error, reload } = pages;
  useOnReturn(reload);
  const unloaded = error ? (
    <ErrorState message={error} onRetry={reload} />
  ) : (
    <SkeletonRows />
  );
  return (
    <List
      ref={ref}
      data={items}
      keyExtractor={({ id }) => String(id)}
      // The key stops a recycled row from carrying one record's state over to another.
      renderItem={({ item }) => (
        <View key={item.id} style={spaced && styles.spaced}>
          {children(item)}
        </View>
      )}
      header={
        <Stack style={styles.header}>
          {header}
          {items && error ? <Notice accent="red" message={error} /> : null}
        </Stack>
      }
      empty={items ? <EmptyState {...empty} /> : unloaded}
      onRefresh={reload}
      onEndReached={pages.loadMore}
      loadingMore={pages.loadingMore}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.sm },
  spaced: { paddingBottom: space.lg },
});
