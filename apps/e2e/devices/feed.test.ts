import { expect, it } from '@jest/globals';
import { HOUR_MS } from '@yvo/rules';
import { FEED_DEPTH } from '@/sync/feed/feedSource';
import { LiveUpdates } from '../../api/src/modules/realtime/live-updates';
import { socialSteps } from '../../api/src/testing/social-steps';
import type { TestApi } from '../../api/src/testing/test-api';
import { history } from './kit/actions';
import { startPhone, type Phone } from './kit/phone';
import { newTown, withServer } from './kit/server';
import { until } from './kit/until';

let api: TestApi;
let steps: ReturnType<typeof socialSteps>;
withServer((started) => {
  api = started;
  steps = socialSteps(api);
});

const subjectsOn = (phone: Phone) =>
  phone.rows('feed').map(({ refId }) => refId);
const cardOn = (phone: Phone, { id }: { id: string }) =>
  phone.opportunities().find((row) => row.id === id);

async function friendsInTown() {
  const town = newTown(api);
  const [reader, author] = [await town.member(), await town.member()];
  const friendship = await steps.befriend(reader, author);
  return {
    town,
    reader,
    author,
    friendship,
    opportunity: await town.opportunity(),
  };
}

it("shows a friend's interest and its undo in the feed and on the card, with no request", async () => {
  const { reader, author, opportunity } = await friendsInTown();
  const phone = await startPhone(api.origin, reader);
  const counts = history(
    phone,
    () => cardOn(phone, opportunity)?.interestCount,
  );
  const requests = phone.network.record();

  await steps.interest(author, opportunity);
  await until(() => expect(subjectsOn(phone)).toEqual([opportunity.id]));
  expect(cardOn(phone, opportunity)?.friendsInterested).toMatchObject([
    { id: author.id },
  ]);
  await steps.undo(author, opportunity);
  await until(() => expect(subjectsOn(phone)).toEqual([]));
  expect(cardOn(phone, opportunity)?.friendsInterested).toEqual([]);
  expect(counts).toEqual([0, 1, 0]);
  expect(requests).toEqual([]);
});

it("pulls a friend's opportunity from another town, so that it opens offline", async () => {
  const { reader, author } = await friendsInTown();
  const phone = await startPhone(api.origin, reader);
  const faraway = await newTown(api).opportunity();
  await steps.interest(author, faraway);
  await until(() =>
    expect(cardOn(phone, faraway)?.friendsInterested).toHaveLength(1),
  );
});

it('repeats nothing when catch-up brings what the socket brought, and reads after an offline restart', async () => {
  const { reader, author, opportunity } = await friendsInTown();
  const phone = await startPhone(api.origin, reader);
  await steps.interest(author, opportunity);
  await until(() => phone.rows('feed').length > 0);
  await phone.sync();
  await phone.flush();
  phone.goOffline();
  await phone.restart();
  expect(phone.rows('feed')).toEqual((await steps.feed(reader)).items);
});

it('drops an event that the socket delivered after its undo', async () => {
  const { reader, author, opportunity } = await friendsInTown();
  await steps.interest(author, opportunity);
  const { items } = await steps.feed(reader);
  await steps.undo(author, opportunity);
  const phone = await startPhone(api.origin, reader);
  api.app.get(LiveUpdates).send(reader.id, 'activity', { items, removed: [] });
  await until(() => phone.rows('feed').length > 0);
  await phone.sync();
  expect(phone.rows('feed')).toEqual([]);
});

it('pages without a gap, takes removals out of old pages, and keeps its depth through a fresh load', async () => {
  const {
    town,
    reader,
    author,
    friendship,
    opportunity: oldest,
  } = await friendsInTown();
  const other = await town.member();
  await steps.befriend(reader, other);
  await steps.interest(author, oldest, api.clock.iso(-HOUR_MS));
  for (let count = 0; count < 110; count++) {
    const opportunity = await town.opportunity({ partnerId: oldest.partnerId });
    await steps.interest(author, opportunity);
    await steps.interest(other, opportunity);
  }
  const phone = await startPhone(api.origin, reader);
  const pageTo = async (depth: number) => {
    await phone.device.stores.saved.save(FEED_DEPTH, depth);
    await phone.sync();
    return phone.rows('feed').length;
  };
  expect(phone.rows('feed')).toHaveLength(50);
  expect(await pageTo(300)).toBe(221);
  expect(phone.rows('feed')).toEqual(await steps.wholeFeed(reader));

  phone.network.blockSockets();
  await steps.undo(author, oldest);
  expect(await pageTo(300)).toBe(220);
  expect(await pageTo(0)).toBe(200);

  await api.as(author).delete(`/friendships/${friendship.id}`).expect(204);
  await phone.sync();
  expect(phone.rows('feed')).toHaveLength(110);
  expect(phone.rows('feed')).toEqual(await steps.wholeFeed(reader));
});
