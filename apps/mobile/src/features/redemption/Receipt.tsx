import type { Redemption } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { KeyValue } from '@/components/ui/KeyValue';
import { formatMoment, plural } from '@/lib/format';
import { useNow } from '@/stores/clock';
import { STATUS_LOOKS, statusTime } from './status';

/** The same facts for the member and for staff. `children` are further lines, at the top. */
export function Receipt({
  redemption,
  children,
}: {
  redemption: Redemption;
  children?: ReactNode;
}) {
  const now = useNow(MINUTE_MS);
  const { createdAt, cost, status, cancelReason } = redemption;
  return (
    <Card>
      {children}
      <KeyValue label="Redeemed" value={formatMoment(createdAt, now)} />
      {status !== 'issued' && (
        <KeyValue
          label={STATUS_LOOKS[status].label}
          value={formatMoment(statusTime(redemption), now)}
        />
      )}
      <KeyValue label="Cost" value={plural(cost, 'chip')} />
      {cancelReason ? <KeyValue label="Reason" value={cancelReason} /> : null}
    </Card>
  );
}
