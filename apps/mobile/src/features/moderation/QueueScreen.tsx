import type { QueueItem, VettedKind } from '@yvo/contract';
import { MINUTE_MS, titleOf } from '@yvo/rules';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApiFailure } from '@/api/client';
import { approve, listQueue, reject } from '@/api/moderation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { ListRef } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Screen } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { space } from '@/constants/tokens';
import { DifferenceList } from '@/features/staff/FactLists';
import { differences, pictureOf } from '@/features/staff/facts';
import { Preview } from '@/features/staff/Preview';
import { RemoteList } from '@/features/staff/RemoteList';
import { usePicture } from '@/features/staff/usePicture';
import { formatMoment } from '@/lib/format';
import { useAction } from '@/lib/useAction';
import { useRemotePages } from '@/lib/useRemotePages';
import { useNow } from '@/stores/clock';
import { ReasonButton } from './ReasonButton';

const KIND_NAMES: Record<VettedKind, string> = {
  opportunity: 'opportunity',
  reward: 'reward',
  pathway: 'pathway',
  partner: 'name or logo',
};

export function QueueScreen() {
  const pages = useRemotePages('queue', listQueue);
  const list = useRef<ListRef<QueueItem>>(null);

  function dismiss(item: QueueItem) {
    // Cards are taller than the screen. The next one has to be read from its top, not met at its Approve button.
    const index = pages.items?.indexOf(item) ?? -1;
    const top = list.current?.getLayout(index)?.y;
    if (top !== undefined)
      list.current?.scrollToOffset({ offset: top, animated: false });
    pages.remove(item);
  }

  return (
    <Screen title="Queue" scroll={false}>
      <RemoteList
        ref={list}
        spaced
        pages={pages}
        empty={{
          icon: 'check-circle',
          accent: 'green',
          title: 'All caught up',
          message: 'What partners submit shows here, oldest first.',
        }}
      >
        {(item) => (
          <QueueCard
            item={item}
            onDecided={dismiss}
            onOutdated={pages.reload}
          />
        )}
      </RemoteList>
    </Screen>
  );
}

interface CardProps {
  item: QueueItem;
  onDecided: (item: QueueItem) => void;
  onOutdated: () => unknown;
}

function QueueCard({ item, onDecided, onOutdated }: CardProps) {
  const { kind, content, approved } = item;
  const title = titleOf(content);
  const now = useNow(MINUTE_MS);
  const pictureUrl = pictureOf(content);
  const picture = usePicture(pictureUrl);

  const decide = (decision: Promise<unknown>, outcome: string) =>
    decision.then(
      () => {
        toast.success(`${outcome}: ${title}`);
        onDecided(item);
      },
      (failure: unknown) => {
        // It was edited, withdrawn or decided meanwhile, so show what is there now.
        if (failure instanceof ApiFailure && failure.status === 409)
          onOutdated();
        throw failure;
      },
    );
  const approval = useAction(() => decide(approve(item), 'Approved'));

  return (
    <View role="article" aria-label={title}>
      <Card style={styles.card}>
        <Inline wrap between>
          <Pill
            label={`${approved ? 'Changed' : 'New'} ${KIND_NAMES[kind]}`}
            accent={approved ? 'blue' : 'amber'}
          />
          <Text variant="small" color="muted">
            {formatMoment(item.submittedAt, now)}
          </Text>
        </Inline>
        {approved && (
          <DifferenceList differences={differences(kind, approved, content)} />
        )}
        <Preview shown={item} picture={picture.data} />
        {picture.error ? (
          <Notice
            accent="red"
            message="The picture didn't load."
            action={{ label: 'Try again', onPress: picture.reload }}
          />
        ) : null}
        <Inline wrap>
          <ReasonButton
            label="Reject"
            icon="x"
            style={styles.choice}
            title={`Reject ${title}?`}
            message={`${item.partner.name} reads your reason, so say what to fix.`}
            decide={(reason) => decide(reject(item, reason), 'Rejected')}
          />
          <Button
            label="Approve"
            icon="check"
            variant="success"
            style={styles.choice}
            disabled={pictureUrl !== null && !picture.data}
            busy={approval.busy}
            onPress={approval.run}
          />
        </Inline>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  choice: { flexGrow: 1, flexBasis: 120 },
});
