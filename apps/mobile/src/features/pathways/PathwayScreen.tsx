import { links, type Milestone, type Task } from '@yvo/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { Headline } from '@/components/ui/Headline';
import { PartnerName } from '@/components/ui/PartnerName';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { tagStyles } from '@/constants/tags';
import { haptics } from '@/device/haptics';
import { UntilLoaded } from '@/features/shell/UntilLoaded';
import { formatDate, plural } from '@/lib/format';
import { useAction } from '@/lib/useAction';
import { enqueue } from '@/sync/outbox';
import { refresh } from '@/sync/pull';
import { tally, usePathways } from './usePathways';

export function PathwayScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { pathways, unsyncedTaskIds } = usePathways();
  const pathway = pathways.find((one) => one.id === id);
  return (
    <Screen title="Pathway" onRefresh={() => refresh('pathways')}>
      {pathway ? (
        <>
          <Stack gap="sm">
            <Headline variant="title">{pathway.title}</Headline>
            <PartnerName partner={pathway.partner} />
            <Text color="secondary">{pathway.description}</Text>
            <ProgressBar
              label="Tasks done"
              value={tally(pathway).share}
              accent="gold"
            />
            <Text variant="small" color="muted">
              {tally(pathway).words}
            </Text>
          </Stack>
          {pathway.milestones.map((milestone, index) => (
            <Group key={milestone.id} label={`Milestone ${index + 1}`}>
              <MilestoneRow
                milestone={milestone}
                unsynced={milestone.tasks.some((task) =>
                  unsyncedTaskIds.has(task.id),
                )}
              />
              {milestone.tasks.map((task) => (
                <TaskRow
                  key={task.id}
                  task={task}
                  unsynced={unsyncedTaskIds.has(task.id)}
                />
              ))}
            </Group>
          ))}
        </>
      ) : (
        <UntilLoaded name="pathways">
          <EmptyState
            icon="map"
            title="This pathway isn't available"
            message="It may have been taken down. You keep any chips you earned."
            action={{
              label: 'See all pathways',
              onPress: () => router.replace(links.pathways),
            }}
          />
        </UntilLoaded>
      )}
    </Screen>
  );
}

function MilestoneRow({
  milestone,
  unsynced,
}: {
  milestone: Milestone;
  unsynced: boolean;
}) {
  const { title, chipBonus, completedAt } = milestone;
  const standing = !completedAt ? '' : unsynced ? ', pending sync' : ', earned';
  return (
    <Row
      icon="award"
      accent="gold"
      title={title}
      titleColor="gold"
      subtitle={
        chipBonus > 0
          ? `${plural(chipBonus, 'bonus chip')}${standing}`
          : undefined
      }
      right={completedAt && <Pill label="Complete" accent="green" />}
    />
  );
}

function TaskRow({ task, unsynced }: { task: Task; unsynced: boolean }) {
  const { id, title, kind, opportunityTag, completedAt } = task;
  const tick = useAction(async () => {
    await enqueue({ kind: 'task', taskId: id });
    haptics.success();
  });
  if (completedAt)
    return (
      <Row
        icon="check"
        accent="green"
        title={title}
        subtitle={
          unsynced ? 'Done, pending sync' : `Done ${formatDate(completedAt)}`
        }
      />
    );
  if (kind === 'checkin')
    return (
      <Row
        icon="map-pin"
        accent="grey"
        title={title}
        subtitle={`Check in to ${opportunityTag ? `something tagged ${tagStyles[opportunityTag].label}` : 'any opportunity'}`}
      />
    );
  return (
    <Row
      icon="circle"
      accent="grey"
      title={title}
      actions={
        <Button
          small
          variant="secondary"
          label="Tick"
          spokenLabel={`Tick ${title}`}
          onPress={tick.run}
        />
      }
    />
  );
}
