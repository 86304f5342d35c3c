import { DAY_MS, HOUR_MS, MINUTE_MS } from '@yvo/rules';
import { randomUUID } from 'node:crypto';
import { StaffSteps } from '../../../testing/staff-steps';
import { startTestApi } from '../../../testing/test-api';

let api, steps;
beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  steps = await StaffSteps.start(api);
});
afterAll(() => api.stop());

const noticesOf = async (account) =>
  (await api.pull(account, 'notifications')).filter(
    ({ type }) => type === 'notice',
  );

async function interestedIn({ id }) {
  const member = await api.make.member();
  await api.sync(member, {
    kind: 'swipe',
    opportunityId: id,
    direction: 'interest',
    createdAt: api.clock.iso(),
  });
  return member;
}

describe.each([
  ['opportunity', 'published', 'opportunities'],
  ['reward', 'live', 'rewards'],
  ['pathway', 'live', 'pathways'],
])('a %s', (kind, liveStatus, collection) => {
  const titleSeen = async (id) =>
    (await api.pull(await api.make.member(), collection)).find(
      (row) => row.id === id,
    )?.title;

  test('is rejected with a reason, fixed and approved, and the partner hears of each', async () => {
    const { id, status } = await steps.submit(kind, { title: 'First try' });
    expect(status).toBe('pending');
    await steps.reject(kind, id, ' ').expect(400);
    await steps.reject(kind, id, 'Too vague.').expect(200);
    expect(await steps.read(kind, id)).toMatchObject({
      status: 'rejected',
      rejectReason: 'Too vague.',
    });
    expect(await steps.queued(id)).toBeUndefined();
    await steps.approve(kind, id).expect(409);

    await steps.edit(kind, id, { title: 'Second try' }).expect(200);
    if (kind === 'opportunity') await steps.act(kind, id, 'submit').expect(200);
    const { version, content, approved } = await steps.queued(id);
    expect([content.title, approved]).toEqual(['Second try', null]);
    const { body } = await steps.approve(kind, id, version).expect(200);

    expect(body).toMatchObject({
      status: liveStatus,
      rejectReason: null,
      change: null,
    });
    expect(await titleSeen(id)).toBe('Second try');
    expect(await noticesOf(steps.staff)).toMatchObject([
      { title: 'Approved: Second try' },
      { title: 'Not approved: First try', body: 'Too vague.' },
    ]);
    await steps.approve(kind, id).expect(409);
  });

  test('is not approved in a version that the moderator did not read', async () => {
    const { id } = await steps.submit(kind);
    const read = await steps.queued(id);
    await steps.edit(kind, id, { title: 'Swapped' }).expect(200);

    const { body } = await steps.approve(kind, id, read.version).expect(409);
    expect(body.code).toBe('stale_version');
    expect(await titleSeen(id)).toBeUndefined();
    expect(await steps.queued(id)).toMatchObject({
      submittedAt: read.submittedAt,
      content: { title: 'Swapped' },
    });
  });

  test('stays live as approved while a change waits, and when it is rejected', async () => {
    const { id } = await steps.publish(kind, { title: 'Old' });
    await steps.edit(kind, id, { title: 'New' }).expect(200);
    await steps.edit(kind, id, { description: 'Also new.' }).expect(200);
    expect(await steps.queued(id)).toMatchObject({
      approved: { title: 'Old' },
      content: { title: 'New', description: 'Also new.' },
    });
    expect(await titleSeen(id)).toBe('Old');

    await steps.reject(kind, id, 'No.').expect(200);
    expect(await steps.read(kind, id)).toMatchObject({
      title: 'Old',
      status: liveStatus,
      change: {
        state: 'rejected',
        rejectReason: 'No.',
        content: { title: 'New' },
      },
    });
    expect(await titleSeen(id)).toBe('Old');

    await steps.edit(kind, id, { title: 'Newer' }).expect(200);
    const { body } = await steps.approve(kind, id).expect(200);
    expect(body.description).not.toBe('Also new.');
    expect(await titleSeen(id)).toBe('Newer');
  });

  test('leaves the queue when its change is edited back', async () => {
    const live = await steps.publish(kind);
    await steps.edit(kind, live.id, { title: 'Oops' }).expect(200);
    const { body } = await steps
      .edit(kind, live.id, { title: live.title })
      .expect(200);
    expect(body.change).toBeNull();
    expect(await steps.queued(live.id)).toBeUndefined();
  });

  test('needs a verified partner, to be submitted and to be approved', async () => {
    const { id } = await steps.submit(kind);
    const live = await steps.publish(kind);
    await steps
      .moderate(`partners/${steps.staff.partnerId}/unverify`)
      .expect(200);
    expect((await steps.approve(kind, id).expect(409)).body.code).toBe(
      'partner_not_verified',
    );
    await steps.edit(kind, live.id, { title: 'New' }).expect(409);
    await expect(steps.submit(kind)).rejects.toThrow('409');
  });

  test('that does not exist is a 404', () =>
    steps.approve(kind, randomUUID()).expect(404));
});

test('the queue is oldest first across kinds and pages', async () => {
  const ids = [];
  for (const kind of ['pathway', 'opportunity', 'reward', 'opportunity']) {
    api.clock.advance(MINUTE_MS);
    ids.push((await steps.submit(kind)).id);
  }
  await steps.create('opportunity');
  const queue = await steps.listed('queue', 3);
  expect(queue.slice(-4).map(({ id }) => id)).toEqual(ids);
  expect(queue.at(-2)).toMatchObject({
    kind: 'reward',
    stock: 10,
    partner: { name: 'Greenway Friends' },
  });
  const { body } = await api.as(steps.moderator).get('/moderation/summary');
  expect(body.queue).toBe(queue.length);
});

test('interested members hear of a new time or place, once it is approved', async () => {
  const { id } = await steps.publish('opportunity');
  const member = await interestedIn({ id });
  const bystander = await api.make.member();
  const socket = await api.connect(member);

  await steps.edit('opportunity', id, { description: 'Bring boots.' });
  await steps.approve('opportunity', id).expect(200);
  await steps.edit('opportunity', id, {
    startAt: '2099-03-14T16:00:00Z',
    endAt: '2099-03-14T18:00:00Z',
    lat: 51.5,
    lng: -0.12,
    address: '2 Other Road',
  });
  expect(await noticesOf(member)).toEqual([]);

  const { body } = await steps.approve('opportunity', id).expect(200);
  expect(body.timeZone).toBe('Europe/London');
  expect(await noticesOf(member)).toMatchObject([
    {
      title: 'New time and place: Riverbank clean-up',
      body: expect.stringMatching(/14 Mar.*16:00.*18:00.*2 Other Road/),
      target: `/opportunity/${id}`,
    },
  ]);
  expect(await noticesOf(bystander)).toEqual([]);
  await socket.settled();
  expect(socket.events).toContainEqual([
    'opportunityChanged',
    { opportunityId: id },
  ]);
});

test('a change that still waits when check-in opens lapses', async () => {
  const { id } = await steps.publish(
    'opportunity',
    steps.opportunityInput(HOUR_MS),
  );
  await steps.edit('opportunity', id, { chipValue: 99 }).expect(200);
  api.clock.advance(29 * MINUTE_MS);
  await api.runJobs();
  expect(await steps.queued(id)).toBeDefined();

  api.clock.advance(2 * MINUTE_MS);
  expect(await steps.queued(id)).toBeUndefined();
  expect((await steps.approve('opportunity', id).expect(409)).body.code).toBe(
    'lapsed',
  );
  expect((await steps.read('opportunity', id)).change.state).toBe('lapsed');
  await api.runJobs();

  expect(await steps.read('opportunity', id)).toMatchObject({
    status: 'published',
    chipValue: 10,
    change: { state: 'lapsed' },
  });
  expect((await noticesOf(steps.staff))[0].title).toBe(
    'Not approved in time: your change to Riverbank clean-up',
  );
  expect(
    (await steps.edit('opportunity', id, { chipValue: 50 }).expect(409)).body
      .code,
  ).toBe('too_late');
});

test('an opportunity that ends unread leaves the queue', async () => {
  const { id } = await steps.submit('opportunity');
  api.clock.advance(DAY_MS + 3 * HOUR_MS);
  await steps.approve('opportunity', id).expect(409);
  await api.runJobs();
  expect(await steps.read('opportunity', id)).toMatchObject({
    status: 'rejected',
    rejectReason: 'It ended before a moderator read it.',
  });
});

test.each([
  [
    'its partner cancels',
    (id) => steps.act('opportunity', id, 'cancel'),
    'Cancelled: Riverbank clean-up',
  ],
  [
    'a moderator takes down',
    (id) => steps.takeDown('opportunity', id, 'Private reason.'),
    'An opportunity was removed',
  ],
])(
  'when %s an opportunity, interested members hear and its change is dropped',
  async (_name, cancel, title) => {
    const { id } = await steps.publish('opportunity');
    const member = await interestedIn({ id });
    const socket = await api.connect(member);
    await steps.edit('opportunity', id, { title: 'Waiting' });

    expect((await cancel(id).expect(200)).body).toMatchObject({
      status: 'cancelled',
      change: null,
    });
    await cancel(id).expect(409);
    await steps.approve('opportunity', id).expect(409);

    expect((await api.as(member).get('/calendar')).body.items).toEqual([]);
    const notices = await noticesOf(member);
    expect(notices).toMatchObject([{ title }]);
    const { body } = await api.as(member).get(`/opportunities/${id}`);
    expect(JSON.stringify([notices, body])).not.toContain('Private reason');
    await socket.settled();
    expect(socket.events).toContainEqual([
      'opportunityChanged',
      { opportunityId: id },
    ]);
  },
);
