import { links } from '@yvo/contract';
import { Notifier, type Message } from '../modules/notifications/notifier';
import type { TestApi } from './test-api';

/** Sends a notification as a feature would: stored, then announced. */
export const notify = (
  api: TestApi,
  to: { id: string },
  message: Partial<Message> = {},
) =>
  api.db.transaction((tx) =>
    api.app.get(Notifier).send(tx, to.id, {
      type: 'notice',
      title: 'Sample notice',
      body: 'Something changed.',
      target: links.settings,
      ...message,
    }),
  );
