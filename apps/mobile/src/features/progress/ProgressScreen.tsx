import { links, type Progress } from '@yvo/contract';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Group } from '@/components/ui/Group';
import { KeyValue } from '@/components/ui/KeyValue';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { UntilLoaded } from '@/features/shell/UntilLoaded';
import { formatDate, plural } from '@/lib/format';
import { useCollection } from '@/stores/mirror';
import { refresh } from '@/sync/pull';
import { WeeklyChart, weekName } from './WeeklyChart';

export function ProgressScreen() {
  const [progress] = useCollection('progress');
  return (
    <Screen title="Progress" onRefresh={() => refresh('progress')}>
      <UntilLoaded name="progress">
        {progress && (
          <>
            <Streak {...progress} />
            <Weeks weeks={progress.weeks} />
            <Milestones milestones={progress.milestones} />
          </>
        )}
      </UntilLoaded>
    </Screen>
  );
}

function Streak({ streakWeeks, longestStreakWeeks, weeks }: Progress) {
  const advice = weeks.at(-1)?.checkIns
    ? 'This week counts. Come back next week to add another.'
    : `Check in by Sunday to ${streakWeeks > 0 ? 'keep it going' : 'start a streak'}.`;
  return (
    <Card>
      <Inline>
        <Figure
          value={plural(streakWeeks, 'week')}
          label="Current streak"
          color="amber"
        />
        <Figure value={plural(longestStreakWeeks, 'week')} label="Longest" />
      </Inline>
      <Text variant="small" color="secondary" center>
        {advice}
      </Text>
    </Card>
  );
}

function Weeks({ weeks }: Pick<Progress, 'weeks'>) {
  const [listed, setListed] = useState(false);
  return (
    <Card>
      <WeeklyChart weeks={weeks} />
      <Button
        small
        variant="quiet"
        label={listed ? 'Hide the list' : 'Show as a list'}
        onPress={() => setListed(!listed)}
      />
      {listed &&
        [...weeks]
          .reverse()
          .map((week) => (
            <KeyValue
              key={week.weekStart}
              label={`Week of ${weekName(week)}`}
              value={`${plural(week.chips, 'chip')}, ${plural(week.checkIns, 'check-in')}`}
            />
          ))}
    </Card>
  );
}

function Milestones({ milestones }: Pick<Progress, 'milestones'>) {
  return (
    <Group label="Milestones reached">
      {milestones.length === 0 && (
        <LinkRow
          to={links.pathways}
          icon="map"
          accent="grey"
          title="None yet"
          subtitle="Pick a pathway to get started"
        />
      )}
      {milestones.map(({ id, pathwayId, title, pathwayTitle, completedAt }) => (
        <LinkRow
          key={id}
          to={links.pathway(pathwayId)}
          icon="award"
          accent="gold"
          title={title}
          subtitle={`${pathwayTitle}, ${formatDate(completedAt)}`}
        />
      ))}
    </Group>
  );
}
