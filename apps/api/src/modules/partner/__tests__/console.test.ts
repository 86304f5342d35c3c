import { API_PREFIX, LIMITS } from '@yvo/contract';
import { DAY_MS, HOUR_MS } from '@yvo/rules';
import { randomUUID } from 'node:crypto';
import { balanceOf, askToRedeem, redeem } from '../../../testing/shop-steps';
import { PATHWAY, png, REWARD, StaffSteps } from '../../../testing/staff-steps';
import { startTestApi } from '../../../testing/test-api';

let api, steps;
beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  steps = await StaffSteps.start(api);
});
afterAll(() => api.stop());

const post = (path, body) =>
  api.as(steps.staff).post(`/partner/${path}`).send(body);
const refusedFields = async (request) =>
  Object.keys((await request.expect(400)).body.fields).sort();

describe('text', () => {
  test.each([
    ['emoji', '👩‍👩‍👧‍👦 Family day 🇬🇧'],
    ['accents, composed and not', 'Café, Cafe\u0301 and Łódź'],
    ['right-to-left text', 'يوم التطوع \u200fשלום'],
    ['markup', '<script>alert(1)</script> &amp; <b>'],
    ['a formula', '=HYPERLINK("x";"y")'],
    ['quotes and SQL', `'); drop table users; -- "$1" \\u0000 {a,b} %s`],
    ['line breaks', 'One\n\n  two\tthree'],
  ])(
    'with %s comes back as typed, through an edit and the queue too',
    async (_name, text) => {
      const member = await api.make.member();
      const words = { title: text, description: text };
      for (const [kind, path] of [
        ['opportunity', 'opportunities'],
        ['reward', 'rewards'],
        ['pathway', 'pathways'],
      ]) {
        const { id } = await steps.publish(kind, { title: text });
        await steps.edit(kind, id, words).expect(200);
        expect((await steps.queued(id)).content).toMatchObject(words);
        await steps.approve(kind, id).expect(200);
        const seen = await api
          .as(member)
          .get(`/${path}/${id}`)
          .expect('Content-Type', /json/);
        expect(seen.body).toMatchObject(words);
      }
    },
  );

  test('lengths count characters as people do', async () => {
    const family = '👩‍👩‍👧‍👦';
    const fits = { title: family.repeat(80), description: family.repeat(2000) };
    expect(await steps.create('opportunity', fits)).toMatchObject(fits);
    const over = {
      ...steps.opportunityInput(),
      title: `${fits.title}a`,
      description: 'é'.repeat(2001),
    };
    expect(await refusedFields(post('opportunities', over))).toEqual([
      'description',
      'title',
    ]);
  });

  test.each(['2,5', '2.5', ' 2,50 ', 2.5])(
    '%j hours are two and a half',
    async (serviceHours) => {
      expect(
        (await steps.create('opportunity', { serviceHours })).serviceHours,
      ).toBe(2.5);
    },
  );
});

describe('opportunities', () => {
  test("a new one is a draft with defaults and its venue's zone, whatever else the body claims", async () => {
    const claims = {
      status: 'published',
      partnerId: randomUUID(),
      interestCount: 9,
      timeZone: 'UTC',
    };
    expect(
      await steps.create('opportunity', { ...claims, lat: 53.8, lng: -1.55 }),
    ).toMatchObject({
      status: 'draft',
      partnerId: steps.staff.partnerId,
      interestCount: 0,
      timeZone: 'Europe/London',
      checkInRadiusM: 150,
      capacity: null,
    });
  });

  test('each wrong field is named', async () => {
    const input = steps.opportunityInput();
    const refused = (wrong) =>
      refusedFields(post('opportunities', { ...input, ...wrong }));
    expect(
      await refused({ chipValue: 101, lat: 91, tags: ['gaming'], capacity: 0 }),
    ).toEqual(['capacity', 'chipValue', 'lat', 'tags']);
    expect(await refused({ endAt: input.startAt })).toEqual(['endAt']);
    expect(await refused({ endAt: api.clock.iso(16 * DAY_MS) })).toEqual([
      'endAt',
    ]);
    expect(await refused({ startAt: api.clock.iso(-HOUR_MS) })).toEqual([
      'startAt',
    ]);
  });

  test('an edit changes only what it names, and is checked with the rest', async () => {
    const draft = await steps.create('opportunity', { capacity: 12 });
    const { body } = await steps
      .edit('opportunity', draft.id, { capacity: null })
      .expect(200);
    expect(body).toEqual({ ...draft, capacity: null, version: 2 });
    expect(
      await refusedFields(
        steps.edit('opportunity', draft.id, { startAt: draft.endAt }),
      ),
    ).toEqual(['endAt']);
  });

  test('nothing is edited or submitted after its start, or cancelled after its end', async () => {
    const draft = await steps.create('opportunity');
    const [first, second] = [
      await steps.publish('opportunity'),
      await steps.publish('opportunity'),
    ];
    await steps.act('opportunity', first.id, 'submit').expect(409);
    api.clock.advance(DAY_MS + HOUR_MS);
    for (const { id } of [draft, first])
      expect(
        (
          await steps
            .edit('opportunity', id, steps.opportunityInput())
            .expect(409)
        ).body.code,
      ).toBe('started');
    await steps.act('opportunity', draft.id, 'submit').expect(409);
    await steps.act('opportunity', first.id, 'cancel').expect(200);
    api.clock.advance(2 * HOUR_MS);
    await steps.act('opportunity', second.id, 'cancel').expect(409);
  });

  test('the list pages by status, and each venue is offered once', async () => {
    const past = await api.make.opportunity({
      partnerId: steps.staff.partnerId,
      startsInMs: -DAY_MS,
      address: 'Old hall',
    });
    const later = await steps.publish(
      'opportunity',
      steps.opportunityInput(3 * DAY_MS),
    );
    const sooner = await steps.create('opportunity');
    const list = async (query) =>
      (
        await api
          .as(steps.staff)
          .get('/partner/opportunities')
          .query(query)
          .expect(200)
      ).body;

    const page = await list({ ended: false, limit: 1 });
    expect(page.items).toMatchObject([{ id: sooner.id }]);
    expect(
      await list({ ended: false, limit: 1, cursor: page.nextCursor }),
    ).toMatchObject({ items: [{ id: later.id }], nextCursor: null });
    expect((await list({ status: 'published' })).items).toMatchObject([
      { id: later.id },
      { id: past.id },
    ]);
    expect((await list({ ended: true })).items).toMatchObject([
      { id: past.id },
    ]);

    const { body } = await api.as(steps.staff).get('/partner/venues');
    expect(body.items.map(({ address }) => address)).toEqual([
      '1 Sample Street',
      'Old hall',
    ]);
  });
});

describe('rewards', () => {
  test('a restock adds to what is left after sales, with no vetting', async () => {
    const reward = await steps.publish('reward', { stock: 2 });
    const member = await api.make.member({ chips: 30 });
    await redeem(api, member, reward);
    const restock = (quantity) =>
      steps.act('reward', reward.id, 'restock', { quantity });

    expect((await restock(5).expect(200)).body).toMatchObject({
      stock: 6,
      change: null,
    });
    expect((await restock(-7).expect(409)).body.fields.quantity).toMatch(
      '6 in stock',
    );
    await restock(-2).expect(200);
    await restock(0).expect(400);
    expect(
      await refusedFields(steps.edit('reward', reward.id, { stock: 50 })),
    ).toEqual(['stock']);
    expect((await api.as(member).get(`/rewards/${reward.id}`)).body.stock).toBe(
      4,
    );
  });

  test('a paused reward is not sold, even after an approved change, until it is resumed', async () => {
    const reward = await steps.publish('reward');
    const member = await api.make.member({ chips: 30 });
    await steps.act('reward', reward.id, 'pause').expect(200);
    await steps.edit('reward', reward.id, { title: 'Renamed' });
    expect((await steps.approve('reward', reward.id)).body).toMatchObject({
      status: 'paused',
      title: 'Renamed',
    });
    expect((await askToRedeem(api, member, reward)).ok).toBe(false);
    await steps.act('reward', reward.id, 'resume').expect(200);
    await redeem(api, member, reward);
  });

  test('resuming is no way around vetting', async () => {
    const { id } = await steps.create('reward');
    for (const action of ['pause', 'resume'])
      await steps.act('reward', id, action).expect(409);
  });

  test('its redemptions show a name and a handle, and no code', async () => {
    const reward = await steps.publish('reward');
    const member = await api.make.member({ chips: 30 });
    const { id, createdAt } = await redeem(api, member, reward);
    const listed = async () =>
      (
        await api
          .as(steps.staff)
          .get(`/partner/rewards/${reward.id}/redemptions`)
      ).body.items;
    expect(await listed()).toEqual([
      {
        id,
        createdAt,
        cost: 30,
        status: 'issued',
        member: {
          handle: member.handle,
          displayName: member.displayName,
        },
      },
    ]);
    await api.as(member).delete('/me');
    expect(await listed()).toMatchObject([{ member: null }]);
  });
});

describe('pathways', () => {
  const tick = (member, tasks) =>
    api.sync(
      member,
      ...tasks.map(({ id }) => ({
        kind: 'task',
        taskId: id,
        createdAt: api.clock.iso(),
      })),
    );
  const change = async (id, milestones) => {
    await steps.edit('pathway', id, { milestones }).expect(200);
    return (await steps.approve('pathway', id).expect(200)).body.milestones;
  };
  const manual = [{ title: 'Tick', kind: 'manual' }];
  const checkIn = [{ title: 'Go', kind: 'checkin' }];

  test.each([
    ['no task', 0, [], 400],
    ['10 chips for a tick', 10, manual, 201],
    ['11 chips for a tick', 11, manual, 400],
    ['100 chips for a check-in', 100, checkIn, 201],
    ['101 chips for a check-in', 101, checkIn, 400],
  ])('a milestone with %s', (_name, chipBonus, tasks, status) =>
    post('pathways', {
      ...PATHWAY,
      milestones: [{ title: 'Step', chipBonus, tasks }],
    }).expect(status),
  );

  test('a milestone keeps its id and pays once, renamed, moved, or removed and typed in again', async () => {
    const { id, milestones } = await steps.publish('pathway');
    const [ready, showUp] = milestones;
    const member = await api.make.member();
    await tick(member, ready.tasks);

    const renamed = { ...ready, title: 'Prepare' };
    expect(await change(id, [showUp, renamed])).toEqual([showUp, renamed]);
    expect(await change(id, [showUp])).toEqual([showUp]);
    const [again] = await change(id, [
      { ...PATHWAY.milestones[0], title: ' PREPARE ' },
      showUp,
    ]);
    expect(again).toEqual({ ...ready, title: 'PREPARE' });

    await tick(member, again.tasks);
    expect(await balanceOf(api, member)).toBe(10);
  });

  test("an edit cannot take over another pathway's milestone, or use an id twice", async () => {
    const theirs = await (await StaffSteps.start(api)).publish('pathway');
    const { id, milestones } = await steps.publish('pathway');
    const edited = await change(id, [
      { ...theirs.milestones[0], title: 'Taken' },
      milestones[1],
      milestones[1],
    ]);
    expect(
      new Set(
        [...edited, theirs.milestones[0]].map((milestone) => milestone.id),
      ).size,
    ).toBe(4);
    expect(
      (await api.as(steps.staff).get(`/pathways/${theirs.id}`)).body
        .milestones[0].title,
    ).toBe('Get ready');
  });

  test("removing a member's last open task pays them, but a tick never counts as a check-in", async () => {
    const [shortened, raised] = [
      await steps.publish('pathway'),
      await steps.publish('pathway'),
    ];
    const member = await api.make.member();
    const firstTaskOf = (pathway) => pathway.milestones[0].tasks[0];
    await tick(member, [shortened, raised].map(firstTaskOf));

    await change(raised.id, [
      {
        ...raised.milestones[0],
        chipBonus: 100,
        tasks: [{ ...firstTaskOf(raised), kind: 'checkin' }],
      },
    ]);
    expect(await balanceOf(api, member)).toBe(0);
    await change(shortened.id, [
      { ...shortened.milestones[0], tasks: [firstTaskOf(shortened)] },
    ]);
    expect(await balanceOf(api, member)).toBe(10);
  });
});

describe('images', () => {
  const fetchImage = (url) => api.as().get(url.replace(API_PREFIX, ''));
  const preview = (account, area, url) =>
    api.as(account).get(`/${area}${url.replace(API_PREFIX, '')}`);

  test('a name and logo reach members once approved, byte for byte', async () => {
    const picture = png(32, 16);
    const { url } = (await steps.upload(picture, 'image/jpeg').expect(201))
      .body;
    const { id } = await steps.publish('reward');
    const partnerSeen = async () =>
      (await api.as(await api.make.member()).get(`/rewards/${id}`)).body
        .partner;
    await steps
      .edit('partner', '', { name: 'New name', logoUrl: url })
      .expect(200);

    await fetchImage(url).expect(404);
    expect(await partnerSeen()).toMatchObject({
      name: 'Greenway Friends',
      logoUrl: null,
    });
    await preview(steps.moderator, 'moderation', url).expect({
      dataUri: `data:image/png;base64,${picture.toString('base64')}`,
    });

    await steps.approve('partner', steps.staff.partnerId).expect(200);
    expect(await partnerSeen()).toMatchObject({
      name: 'New name',
      logoUrl: url,
    });
    const served = await fetchImage(url)
      .expect('Content-Type', 'image/png')
      .expect('Cache-Control', /immutable/);
    expect(picture.equals(served.body)).toBe(true);
  });

  test.each([
    [
      'SVG',
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>',
      ),
    ],
    ['a page', Buffer.from('<!doctype html><script>1</script>')],
    ['a cut-off PNG', png().subarray(0, 14)],
    ['a JPEG in name only', Buffer.from('ffd8ffe00000', 'hex')],
    ['nothing', Buffer.alloc(0)],
    ['a picture too wide for a phone', png(4097, 1)],
  ])('%s is refused', async (_name, data) => {
    expect(await refusedFields(steps.upload(data))).toEqual(['image']);
  });

  test('the limit is 1 MB', async () => {
    const padded = (size) => Buffer.concat([png()], size);
    await steps.upload(padded(LIMITS.imageBytes)).expect(201);
    expect(
      (await steps.upload(padded(LIMITS.imageBytes + 1)).expect(413)).body
        .message,
    ).toMatch('1024 kB');
  });

  test("an address elsewhere, or another partner's upload, is refused", async () => {
    const theirs = (await (await StaffSteps.start(api)).upload(png())).body.url;
    for (const imageUrl of [
      'https://example.org/a.png',
      theirs,
      `${API_PREFIX}/images/${randomUUID()}`,
    ]) {
      expect(
        await refusedFields(post('rewards', { ...REWARD, imageUrl })),
      ).toEqual(['imageUrl']);
      expect(
        await refusedFields(steps.edit('partner', '', { logoUrl: imageUrl })),
      ).toEqual(['logoUrl']);
    }
  });

  test('uploads that nothing uses are dropped after a week', async () => {
    const upload = async () => (await steps.upload(png())).body.url;
    const [unused, shown, waiting] = [
      await upload(),
      await upload(),
      await upload(),
    ];
    const { id } = await steps.publish('reward', { imageUrl: shown });
    await steps.edit('reward', id, { imageUrl: waiting }).expect(200);
    api.clock.advance(8 * DAY_MS);
    await api.runJobs();
    await preview(steps.staff, 'partner', unused).expect(404);
    for (const url of [shown, waiting])
      await preview(steps.staff, 'partner', url).expect(200);
  });
});
