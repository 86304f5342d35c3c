import { COLLECTION_NAMES, type PullView } from '@yvo/contract';
import type { TestAccount } from './fixtures';
import { listRoutes } from './routes';
import type { TestApi } from './test-api';

/** Every reply that a member can read, by its place, with every id in every place that takes one. */
export async function everythingReadable(
  api: TestApi,
  member: TestAccount,
  ids: string[],
  filter: PullView['filter'],
): Promise<Record<string, string>> {
  const replies: Record<string, string> = {};
  for (const { method, path } of listRoutes(api.app))
    for (const id of path.includes(':') ? ids : [''])
      if (method === 'get' && !path.startsWith('/docs')) {
        const url = path.replace(/:\w+/g, id);
        replies[url] = (await api.as(member).get(url)).text;
      }
  for (const name of COLLECTION_NAMES)
    replies[`pull ${name}`] = JSON.stringify(
      await api.pull(member, name, { openedIds: ids, filter }),
    );
  return replies;
}

export const placesShowing = (
  replies: Record<string, string | undefined>,
  secrets: string[],
) =>
  Object.keys(replies).filter((place) =>
    secrets.some((secret) => replies[place]?.includes(secret)),
  );
