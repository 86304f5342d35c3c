import type { Person } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { nameOf } from '@/features/staff/nameOf';
import { paths } from '@/features/staff/paths';
import { formatMoment } from '@/lib/format';
import { useAction } from '@/lib/useAction';
import { useNow } from '@/stores/clock';

export function MemberRow({ member }: { member: Person | null }) {
  if (!member)
    return <Row icon="user-x" accent="grey" title={nameOf(member)} />;
  return (
    <LinkRow
      to={paths.member(member.id)}
      left={<Avatar person={member} />}
      title={member.displayName}
      subtitle={`@${member.handle}`}
    />
  );
}

interface Props {
  /** The row that opens what it is about. */
  subject: ReactNode;
  text: string;
  openedAt: string;
  closeLabel: string;
  close: () => Promise<unknown>;
  /** A stronger answer than closing it. */
  children?: ReactNode;
}

/** An open report or flag. */
export function CaseCard({
  subject,
  text,
  openedAt,
  closeLabel,
  close,
  children,
}: Props) {
  const now = useNow(MINUTE_MS);
  const closing = useAction(close);
  return (
    <Card>
      {subject}
      <Stack gap="xs">
        <Text selectable>{text}</Text>
        <Text variant="small" color="muted">
          {formatMoment(openedAt, now)}
        </Text>
      </Stack>
      {children}
      <Button
        small
        variant="secondary"
        label={closeLabel}
        busy={closing.busy}
        onPress={closing.run}
      />
    </Card>
  );
}
