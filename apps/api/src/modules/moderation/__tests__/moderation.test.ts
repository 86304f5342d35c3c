import { DAY_MS, MINUTE_MS } from '@yvo/rules';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { balanceOf, issuedCode } from '../../../testing/shop-steps';
import { REWARD, StaffSteps } from '../../../testing/staff-steps';
import { startTestApi } from '../../../testing/test-api';
import { StaffAccountsService } from '../staff-accounts.service';

let api, steps;
beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  steps = await StaffSteps.start(api);
});
afterAll(() => api.stop());

const signIn = (contact) =>
  api.as().post('/auth/verify').send({ contact, code: '123456' });
const meOf = async (account) =>
  (await api.as(account).get('/me').expect(200)).body;
const report = (member, body) =>
  api
    .as(member)
    .post('/reports')
    .send({ text: 'This seems unsafe.', ...body });
const personOf = ({ id, handle, displayName }) => ({ id, handle, displayName });
const lastDecision = async () => (await steps.listed('decisions'))[0];
const friendsOf = async (member) =>
  (await api.pull(member, 'friendships')).map(({ user }) => user.id);

describe('partners and staff', () => {
  const invite = (partnerId, contact) =>
    steps.moderate(`partners/${partnerId}/staff`, { contact });
  const remove = ({ partnerId, id }) =>
    api
      .as(steps.moderator)
      .delete(`/moderation/partners/${partnerId}/staff/${id}`);

  test('a new partner submits only once it is verified', async () => {
    const partner = (
      await steps.moderate('partners', { name: 'Harbour Club' }).expect(201)
    ).body;
    const invited = (
      await invite(partner.id, ' New.Staff@Example.org ').expect(201)
    ).body;
    expect(invited).toMatchObject({
      contact: 'new.staff@example.org',
      displayName: null,
      messageSent: false,
    });

    const staff = (await signIn('new.staff@example.org')).body;
    expect(await meOf(staff)).toMatchObject({
      role: 'partner',
      partner: { name: 'Harbour Club', verified: false },
    });
    await api.as(staff).post('/partner/rewards').send(REWARD).expect(409);
    expect((await api.as(staff).get('/partner/rewards')).body.items).toEqual(
      [],
    );
    await steps.moderate(`partners/${partner.id}/verify`).expect(200);
    await api.as(staff).post('/partner/rewards').send(REWARD).expect(201);

    expect(await steps.listed('partners?name=HARBOUR')).toMatchObject([
      { id: partner.id, verified: true },
    ]);
    expect((await steps.listed('decisions', 2)).slice(0, 3)).toMatchObject(
      ['partner_verified', 'staff_invited', 'partner_created'].map(
        (action) => ({
          action,
          title: 'Harbour Club',
          actor: personOf(steps.moderator),
        }),
      ),
    );
  });

  test("a member's contact is never invited, however it is typed, nor other staff's", async () => {
    const member = await api.make.member({ authId: '+13125550142' });
    const { partnerId } = steps.staff;
    expect(
      (await invite(partnerId, '(312) 555-0142').expect(409)).body.code,
    ).toBe('contact_is_member');
    expect((await meOf(member)).role).toBe('youth');
    await invite(partnerId, steps.moderator.contact).expect(409);
    await invite(partnerId, (await api.make.staff()).contact).expect(409);
    await invite(partnerId, 'not a contact').expect(400);
    await invite(randomUUID(), 'someone@example.org').expect(404);
  });

  test('removed staff lose the console at once, and can be asked back', async () => {
    const { staff } = steps;
    await remove({ ...staff, partnerId: (await api.make.partner()).id }).expect(
      404,
    );
    expect((await remove(staff).expect(200)).body.staff).toEqual([]);
    await api.as(staff).get('/partner/rewards').expect(401);
    const again = (await signIn(staff.contact)).body;
    await api.as(again).get('/partner/rewards').expect(403);
    await invite(staff.partnerId, staff.contact).expect(201);
    await api.as(again).get('/partner/rewards').expect(200);
  });

  test('the operator makes a moderator of a new contact or an adult, never of a child or staff', async () => {
    const grant = (contact) =>
      api.app.get(StaffAccountsService).grantModerator(contact);
    expect(await grant('First@Example.org')).toBe(
      await grant('first@example.org'),
    );
    expect((await meOf((await signIn('first@example.org')).body)).role).toBe(
      'moderator',
    );

    const [adult, friend] = [
      await api.make.member({ birthYear: 1990 }),
      await api.make.member({ birthYear: 1991 }),
    ];
    await api.make.friends(adult, friend);
    await grant(adult.contact);
    expect(await friendsOf(friend)).toEqual([]);
    expect(await lastDecision()).toMatchObject({
      action: 'moderator_granted',
      actorId: null,
      member: personOf(adult),
    });

    await expect(grant((await api.make.member()).contact)).rejects.toThrow(
      'under 18',
    );
    await expect(grant(steps.staff.contact)).rejects.toThrow("partner's staff");
  });
});

describe('reports', () => {
  const openReport = async (id) =>
    (await steps.listed('reports')).find((each) => each.id === id);

  test('a report is listed once, without its reporter, until it is closed', async () => {
    const [reporter, other] = [
      await api.make.member(),
      await api.make.member(),
    ];
    await api.as(reporter).post('/blocks').send({ userId: other.id });
    const { body } = await report(reporter, { userId: other.id }).expect(201);
    await report(reporter, { userId: other.id }).expect(201, body);

    expect(await openReport(body.id)).toEqual({
      id: body.id,
      text: 'This seems unsafe.',
      member: personOf(other),
      opportunity: null,
      createdAt: expect.any(String),
    });
    await steps.moderate(`reports/${body.id}/close`).expect(204);
    await steps.moderate(`reports/${body.id}/close`).expect(409);
    expect(await openReport(body.id)).toBeUndefined();
    expect(await lastDecision()).toMatchObject({
      action: 'report_closed',
      member: personOf(other),
    });
  });

  test('it needs words and exactly one subject that exists', async () => {
    const member = await api.make.member();
    const { id: opportunityId } = await api.make.opportunity();
    await report(member, {}).expect(400);
    await report(member, { opportunityId, userId: steps.staff.id }).expect(400);
    await report(member, { opportunityId, text: ' ' }).expect(400);
    await report(member, { userId: member.id }).expect(400);
    await report(member, { userId: randomUUID() }).expect(404);
  });

  test('a take-down closes the reports, and tells the partner why but not who', async () => {
    const { id: opportunityId, title } = await steps.publish('opportunity');
    const reporter = await api.make.member();
    const { id } = (await report(reporter, { opportunityId })).body;
    expect((await openReport(id)).opportunity).toEqual({
      id: opportunityId,
      title,
      status: 'published',
    });

    await steps
      .moderate(`opportunities/${opportunityId}/take-down`, {
        reason: 'No supervision.',
      })
      .expect(200);
    expect(await openReport(id)).toBeUndefined();
    const notices = await api.pull(steps.staff, 'notifications');
    expect(notices[0]).toMatchObject({
      title: `Taken down: ${title}`,
      body: 'No supervision.',
    });
    expect(JSON.stringify(notices)).not.toMatch(
      new RegExp(`${reporter.handle}|unsafe`),
    );
  });
});

test('impossible travel is listed until its flag is closed', async () => {
  const member = await api.make.member();
  for (const town of [api.make.town, { lat: 40.71, lng: -74 }]) {
    const { id } = await api.make
      .in(town)
      .opportunity({ startsInMs: -10 * MINUTE_MS });
    await api.sync(member, {
      kind: 'checkin',
      opportunityId: id,
      ...town,
      accuracyM: 5,
      capturedAt: api.clock.iso(),
    });
  }
  const flags = await steps.listed('flags', 1);
  expect(flags[0]).toMatchObject({
    member: personOf(member),
    opportunityTitle: 'Riverbank clean-up',
  });
  expect(flags[0]).not.toHaveProperty('lat');
  for (const { id } of flags)
    await steps.moderate(`flags/${id}/close`).expect(204);
  expect(await steps.listed('flags')).toEqual([]);
  expect(await lastDecision()).toMatchObject({
    action: 'flag_closed',
    title: 'Riverbank clean-up',
  });
});

describe('members', () => {
  const suspend = ({ id }, reason = 'Bullying.') =>
    steps.moderate(`members/${id}/suspend`, { reason });

  test('a suspension signs a member out and hides them, and a restore brings everything back', async () => {
    const [member, friend] = [
      await api.make.member({ chips: 20 }),
      await api.make.member(),
    ];
    await api.make.friends(member, friend);
    const closed = once((await api.connect(member)).socket, 'disconnect');

    await suspend(member).expect(200);
    await closed;
    await suspend(member).expect(409);
    await api.as(member).get('/me').expect(401);
    await signIn(member.contact).expect(403);
    expect(await friendsOf(friend)).toEqual([]);
    expect(await steps.listed('members')).toEqual([
      { ...personOf(member), role: 'youth', suspended: true },
    ]);

    await steps.moderate(`members/${member.id}/restore`).expect(200);
    await api.as(member).get('/me').expect(401);
    expect((await meOf((await signIn(member.contact)).body)).balance).toBe(20);
    expect(await friendsOf(friend)).toEqual([member.id]);
    await suspend(steps.moderator).expect(409);
  });

  test('only a whole handle finds a member', async () => {
    const { id } = await api.make.member({ handle: 'river_song' });
    expect(await steps.listed('members?handle=@River_Song')).toMatchObject([
      { id },
    ]);
    expect(await steps.listed('members?handle=river')).toEqual([]);
  });

  test('a corrected birth year takes effect at once', async () => {
    const [member, friend] = [await api.make.member(), await api.make.member()];
    await api.make.friends(member, friend);
    const correct = (birthYear) =>
      steps.moderate(`members/${member.id}/birth-year`, {
        birthYear,
        reason: 'A parent wrote in.',
      });
    const thisYear = api.clock.now().getUTCFullYear();
    await correct(thisYear).expect(400);
    await correct(thisYear - 11).expect(200);
    expect(await meOf(member)).toMatchObject({
      birthYear: thisYear - 11,
      socialEnabled: false,
    });
    expect(await friendsOf(friend)).toEqual([]);
  });

  test("the log keeps a decision, but not an erased member's name", async () => {
    const member = await api.make.member({ displayName: 'Robin Erased' });
    await steps
      .moderate(`members/${member.id}/birth-year`, {
        birthYear: 2005,
        reason: 'Robin Erased asked.',
      })
      .expect(200);
    await api.as(member).delete('/me');
    api.clock.advance(30 * DAY_MS);
    await api.runJobs();
    const log = await steps.listed('decisions');
    expect(log).toContainEqual(
      expect.objectContaining({
        action: 'birth_year_corrected',
        member: null,
        note: null,
      }),
    );
    expect(JSON.stringify(log)).not.toContain('Robin');
  });
});

test("a moderator refunds any partner's code, once", async () => {
  const { member, code } = await issuedCode(api);
  expect(
    (await steps.moderate('redemptions/look-up', { code }).expect(200)).body
      .status,
  ).toBe('issued');
  await steps
    .moderate('redemptions/cancel', {
      code: code.toLowerCase(),
      reason: 'The shop closed.',
    })
    .expect(200);
  await steps.moderate('redemptions/cancel', { code });
  expect(await balanceOf(api, member)).toBe(50);
  expect(await lastDecision()).toMatchObject({
    action: 'code_cancelled',
    actor: personOf(steps.moderator),
  });
});
