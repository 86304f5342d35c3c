import type { ImpactFigures, ServiceRecordRow } from '@yvo/contract';
import { CONFIRMED_BY } from '@yvo/rules';
import { StyleSheet } from 'react-native';
import {
  getServiceRecord,
  getServiceRecordCsv,
  getServiceRecordPage,
} from '@/api/growth';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { GroupLabel } from '@/components/ui/GroupLabel';
import { List } from '@/components/ui/List';
import { MoreRows } from '@/components/ui/MoreRows';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space, type Ink } from '@/constants/tokens';
import { printPage } from '@/device/share';
import { UntilLoaded } from '@/features/shell/UntilLoaded';
import { formatDate, formatNumber, plural } from '@/lib/format';
import { shareCsv } from '@/lib/shareCsv';
import { useAction } from '@/lib/useAction';
import { useOnline } from '@/stores/connection';
import { useCollection } from '@/stores/mirror';
import { refresh } from '@/sync/pull';
import { useOlderPages } from '@/sync/useOlderPages';

export function ImpactScreen() {
  const [impact] = useCollection('impact');
  const record = useOlderPages('serviceRecord', getServiceRecord);
  return (
    <Screen title="Impact" scroll={false}>
      <List
        data={record.rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RecordRow row={item} />}
        header={
          <UntilLoaded name="impact">
            {impact && (
              <Stack gap="gutter" style={styles.header}>
                <Figures
                  label="Last 30 days"
                  figures={impact.last30Days}
                  color="amber"
                />
                <Figures label="All time" figures={impact.allTime} />
                <Figures
                  label="The whole community"
                  figures={impact.community}
                  color="gold"
                />
                <RecordActions empty={record.rows.length === 0} />
                {record.hasMore && (
                  <Text variant="small" color="muted">
                    {`Showing your newest ${formatNumber(record.rows.length)} of ${formatNumber(impact.allTime.attended)}. The totals above count them all.`}
                  </Text>
                )}
              </Stack>
            )}
          </UntilLoaded>
        }
        onRefresh={() => refresh('impact', 'serviceRecord')}
        onEndReached={record.loadMore}
        ListFooterComponent={<MoreRows pages={record} />}
      />
    </Screen>
  );
}

function Figures({
  label,
  figures,
  color,
}: {
  label: string;
  figures: ImpactFigures;
  color?: Ink;
}) {
  const figure = (key: keyof ImpactFigures, name: string) => (
    <Figure value={formatNumber(figures[key])} label={name} color={color} />
  );
  return (
    <Stack gap="sm" role="group" aria-label={label}>
      <GroupLabel>{label}</GroupLabel>
      <Card>
        <Inline>
          {figure('hours', 'Hours')}
          {figure('attended', 'Attended')}
        </Inline>
        <Inline>
          {figure('serviceHours', 'Service hours')}
          {figure('partnersHelped', 'Partners helped')}
        </Inline>
      </Card>
    </Stack>
  );
}

function RecordActions({ empty }: { empty: boolean }) {
  const online = useOnline();
  const print = useAction(async () => printPage(await getServiceRecordPage()));
  const share = useAction(async () =>
    shareCsv('service-record', await getServiceRecordCsv()),
  );
  return (
    <Stack gap="sm">
      <GroupLabel>Service record</GroupLabel>
      <Text color="secondary">
        {empty
          ? 'Check in to an opportunity and it will show here, as proof of your hours.'
          : online
            ? 'Proof of your hours, for school or anyone else.'
            : 'Connect to print or share your record.'}
      </Text>
      {!empty && (
        <Inline>
          <Button
            label="Print"
            icon="printer"
            disabled={!online}
            busy={print.busy}
            onPress={print.run}
            style={styles.grow}
          />
          <Button
            label="Share CSV"
            variant="secondary"
            disabled={!online}
            busy={share.busy}
            onPress={share.run}
            style={styles.grow}
          />
        </Inline>
      )}
    </Stack>
  );
}

function RecordRow({ row }: { row: ServiceRecordRow }) {
  const counted =
    row.serviceHours > 0
      ? plural(row.serviceHours, 'service hour')
      : 'No service hours';
  return (
    <Row
      title={row.title}
      subtitle={`${formatDate(row.startAt, row.timeZone)}, ${row.partnerName}. ${counted}. Confirmed by ${CONFIRMED_BY[row.method].toLowerCase()}`}
      value={plural(row.hours, 'hour')}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  grow: { flex: 1 },
});
