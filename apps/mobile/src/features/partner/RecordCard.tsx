import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Inline, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/components/ui/useCramped';
import { remarkOn, STATUS_LOOKS, type Standing } from './standing';

interface Props {
  record: Standing & { title: string };
  summary: string;
  to: string;
}

export function RecordCard({ record, summary, to }: Props) {
  const look = STATUS_LOOKS[record.status];
  const remark = record.status === 'pending' ? null : remarkOn(record);
  const said =
    remark &&
    (remark.accent === 'red'
      ? `${remark.title}: ${remark.message}`
      : remark.title);
  const cramped = useCramped();
  return (
    <Card
      label={[record.title, look.label, summary, said]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(to)}
    >
      <Stack gap="xs">
        <Inline between wrap={cramped}>
          <Stack grow={!cramped} style={cramped && { width: '100%' }}>
            <Text strong>{record.title}</Text>
          </Stack>
          <Pill {...look} />
        </Inline>
        <Text variant="small" color="muted">
          {summary}
        </Text>
        {remark && (
          <Text
            variant="small"
            color={remark.accent === 'red' ? 'red' : 'amber'}
            numberOfLines={3}
          >
            {said}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
