import { eq } from 'drizzle-orm';
import type { Queries, Tx } from '../../database/database';
import { users } from '../../database/schema/accounts';
import type { Message, Notifier } from '../notifications/notifier';

async function staffIdsOf(queries: Queries, partnerId: string) {
  const staff = await queries.orm
    .select({ id: users.id })
    .from(users)
    .where(eq(users.partnerId, partnerId));
  return staff.map(({ id }) => id);
}

export async function notifyStaff(
  tx: Tx,
  notifier: Notifier,
  partnerId: string,
  message: Omit<Message, 'type'>,
): Promise<void> {
  await notifier.send(tx, await staffIdsOf(tx, partnerId), {
    ...message,
    type: 'notice',
  });
}
