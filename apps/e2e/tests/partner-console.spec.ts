import { links } from '@yvo/contract';
import { HOUR_MS } from '@yvo/rules';
import { redeem } from '../../api/src/testing/shop-steps';
import { StaffSteps } from '../../api/src/testing/staff-steps';
import { SMALL_SCREEN } from '../support/phone';
import {
  answerSheet,
  button,
  choosePicture,
  fill,
  shown,
  tap,
  textbox,
  timeInput,
} from '../support/staff';
import { expect, test } from '../support/test';

const DESKTOP = {
  viewport: { width: 1280, height: 800 },
  isMobile: false,
  hasTouch: false,
};

test('a weekly shift keeps its venue time across daylight saving, from a desktop in another zone', async ({
  api,
  openPhone,
}) => {
  api.clock.moveTo('2027-03-01T12:00:00Z');
  const steps = await StaffSteps.start(api);
  const { id } = await steps.publish('opportunity', {
    startAt: '2027-03-13T16:00:00Z',
    endAt: '2027-03-13T18:00:00Z',
  });
  const phone = await openPhone({
    as: steps.staff,
    path: links.ownOpportunity(id),
    timezoneId: 'Asia/Tokyo',
    ...DESKTOP,
  });
  const { page } = phone;

  await tap(page, 'Copy to another date');
  await expect(timeInput(page, 'Starts')).toHaveValue('2027-03-20T10:00');
  await expect(shown(page, /America\/Chicago/)).toBeVisible();
  await timeInput(page, 'Starts').fill('2027-03-27T10:00');
  await expect(timeInput(page, 'Ends')).toHaveValue('2027-03-27T12:00');
  await timeInput(page, 'Starts').fill('2027-03-20T10:00');
  await phone.expectAccessible();
  await phone.screenshot('staff-copy-desktop');
  await tap(page, 'Save draft', 'Submit for vetting');

  await expect(shown(page, 'With a moderator')).toBeVisible();
  expect(await steps.listed('queue')).toMatchObject([
    {
      content: {
        startAt: '2027-03-20T15:00:00.000Z',
        endAt: '2027-03-20T17:00:00.000Z',
      },
    },
  ]);
});

test('the form names each wrong field, and keeps what was typed through a failure', async ({
  api,
  openPhone,
}) => {
  const steps = await StaffSteps.start(api);
  await steps.create('opportunity', {
    address: 'Old hall',
    lat: 41.9,
    lng: -87.7,
  });
  const phone = await openPhone({
    as: steps.staff,
    path: links.partnerConsole,
    at: { lat: 41.87, lng: -87.62 },
    viewport: SMALL_SCREEN,
  });
  const { page } = phone;
  await tap(page, 'Opportunities', 'New opportunity');

  await fill(page, {
    Pin: 'https://maps.app.goo.gl/abc',
    'Chips for checking in': '500',
  });
  await tap(page, 'Save draft');
  for (const error of [
    'Fill this in.',
    /doesn't hold a pin/,
    'Choose a date and a time.',
    /from 1 to 100\.$/,
  ])
    await expect(
      page.getByRole('alert').filter({ hasText: error }).first(),
    ).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('staff-form-errors-small');

  await tap(page, 'Where I am now');
  await expect(textbox(page, 'Pin')).toHaveValue('41.870000, -87.620000');
  await tap(page, 'Earlier venue', 'Old hall');
  await expect(textbox(page, 'Pin')).toHaveValue('41.900000, -87.700000');

  const title = '=1+1 <b>Café</b> 🌳 يوم';
  await fill(page, {
    Title: title,
    'Chips for checking in': '20',
    'Service hours': '2,5',
  });
  await timeInput(page, 'Starts').fill('2099-05-01T10:00');
  await timeInput(page, 'Ends').fill('2099-05-01T09:00');
  await tap(page, 'Save draft');
  await expect(shown(page, 'Choose an end after the start.')).toBeVisible();

  await timeInput(page, 'Ends').fill('2099-05-01T12:00');
  await page.route('**/partner/opportunities', (route) => route.abort(), {
    times: 1,
  });
  await tap(page, 'Save draft');
  await expect(shown(page, /Can't reach the server/)).toBeVisible();
  await tap(page, 'Back');
  await answerSheet(page, 'Keep editing');
  await expect(textbox(page, 'Title')).toHaveValue(title);

  await tap(page, 'Save draft');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await phone.screenshot('staff-draft-small');
  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: title })).toBeVisible();
  await phone.screenshot('staff-list-small');
  const { body } = await api.as(steps.staff).get('/partner/opportunities');
  expect(body.items).toMatchObject([
    { title, serviceHours: 2.5, address: 'Old hall' },
    {},
  ]);
});

test('staff read a rejection, change what is live, and cancel', async ({
  api,
  openPhone,
}) => {
  const steps = await StaffSteps.start(api);
  await steps.reject(
    'opportunity',
    (await steps.submit('opportunity', { title: 'Night walk' })).id,
  );
  await steps.publish('opportunity', { title: 'Park day', lat: 41.88271234 });
  await api.make.opportunity({
    partnerId: steps.staff.partnerId ?? '',
    title: 'Under way',
    startsInMs: -HOUR_MS,
  });
  const phone = await openPhone({
    as: steps.staff,
    path: links.partnerConsole,
  });
  const { page } = phone;
  await expect(button(page, 'Opportunities')).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('staff-console');

  await tap(page, 'Opportunities');
  await expect(button(page, 'Night walk')).toContainText('Say who supervises.');
  await phone.screenshot('staff-list');
  await page.getByRole('radio', { name: 'Published' }).click();
  await expect(button(page, 'Night walk')).toHaveCount(0);

  await tap(page, 'Under way');
  await expect(button(page, 'Check-in list')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);

  await tap(page, 'Back', 'Park day', 'Edit');
  await fill(page, { Capacity: '12' });
  await phone.screenshot('staff-edit');
  await tap(page, 'Send for vetting');
  await expect(shown(page, 'Now: 12 places')).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('staff-change');
  const [{ content, approved }] = await steps.listed('queue');
  expect(content).toEqual({ ...approved, capacity: 12 });

  await tap(page, 'Cancel opportunity');
  await answerSheet(page, 'Yes, cancel it');
  await expect(button(page, 'Cancel opportunity')).toHaveCount(0);
  expect(await steps.listed('queue')).toEqual([]);
});

test('a reward is restocked around a sale, paused and resumed', async ({
  api,
  openPhone,
}) => {
  const steps = await StaffSteps.start(api);
  const reward = await steps.publish('reward');
  const member = await api.make.member({ chips: 30 });
  const phone = await openPhone({
    as: steps.staff,
    path: links.ownReward(reward.id),
  });
  const { page } = phone;

  await tap(page, 'Restock, 10 in stock');
  await redeem(api, member, reward);
  await answerSheet(page, 'Update stock', { 'How many': '5' });
  await tap(page, 'Restock, 14 in stock');
  await page.getByRole('radio', { name: 'Take away' }).click();
  await answerSheet(page, 'Update stock', { 'How many': '2' });
  await expect(button(page, 'Restock, 12 in stock')).toBeVisible();
  await phone.expectAccessible();
  await phone.screenshot('staff-reward');

  await tap(page, 'Pause');
  await expect(button(page, 'Resume')).toBeVisible();
  expect((await api.as(member).get('/rewards')).body.items).toEqual([]);
  await tap(page, 'Resume', 'Edit');
  await fill(page, { 'Cost in chips': '40' });
  await tap(page, 'Send for vetting');
  await expect(shown(page, 'Now: 40 chips')).toBeVisible();
  expect((await api.as(member).get('/rewards')).body.items).toMatchObject([
    { cost: 30, stock: 12 },
  ]);

  await tap(page, 'Discard this change');
  await answerSheet(page, 'Discard');
  expect(await steps.listed('queue')).toEqual([]);

  await tap(page, 'Redemptions');
  await expect(shown(page, `@${member.handle}`)).toBeVisible();
  await phone.screenshot('staff-redemptions');
});

test('a pathway is reordered and keeps its milestones, and a bonus error sits by its field', async ({
  api,
  openPhone,
}) => {
  const steps = await StaffSteps.start(api);
  const pathway = await steps.publish('pathway');
  const phone = await openPhone({
    as: steps.staff,
    path: links.ownPathway(pathway.id),
    viewport: SMALL_SCREEN,
  });
  const { page } = phone;
  await tap(
    page,
    'Edit',
    'Move milestone 2 up',
    'Remove task 2 of milestone 2',
  );
  await answerSheet(page, 'Remove');

  const second = page.getByRole('group', { name: 'milestone 2', exact: true });
  await fill(second, { 'Bonus in chips': '11' });
  await tap(page, 'Send for vetting');
  await expect(second.getByRole('alert')).toHaveText(
    'Use 10 or fewer, or add a check-in task.',
  );
  await phone.expectAccessible();
  await phone.screenshot('staff-pathway-small');

  await tap(second, 'Add a task');
  const added = second.getByRole('group', { name: 'task 2 of' });
  await fill(added, { 'What to do': 'Go anywhere' });
  await added.getByRole('radio', { name: 'Done by a check-in' }).click();
  await tap(page, 'Send for vetting');
  await expect(shown(page, 'Your change is with a moderator')).toBeVisible();

  const [ready, showUp] = pathway.milestones;
  expect((await steps.queued(pathway.id)).content.milestones).toMatchObject([
    showUp,
    {
      id: ready.id,
      chipBonus: 11,
      tasks: [ready.tasks[0], { title: 'Go anywhere', kind: 'checkin' }],
    },
  ]);
});

test('a new name and logo go to a moderator, and a file that is no picture is refused', async ({
  api,
  openPhone,
}) => {
  const steps = await StaffSteps.start(api);
  const phone = await openPhone({ as: steps.staff, path: links.organisation });
  const { page } = phone;
  await tap(page, 'Edit');
  await fill(page, { Name: 'Greenway Trust' });
  await choosePicture(page, 'Choose a logo', Buffer.from('not a picture'));
  await expect(shown(page, /isn't a picture/)).toBeVisible();
  await choosePicture(page, 'Choose a logo');
  await expect(button(page, 'Change the logo')).toBeVisible();
  await expect(page.locator('img[src^="data:image/png"]')).toHaveJSProperty(
    'naturalWidth',
    192,
  );
  await phone.screenshot('staff-organisation');
  await tap(page, 'Send for vetting');

  await expect(shown(page, 'Now: Greenway Trust')).toBeVisible();
  expect(await steps.listed('queue')).toMatchObject([
    {
      kind: 'partner',
      content: { logoUrl: expect.stringContaining('/images/') },
    },
  ]);
  await steps.approve('partner', steps.staff.partnerId ?? '').expect(200);
  await expect(
    page.getByRole('heading', { name: 'Greenway Trust' }),
  ).toBeVisible();
});
