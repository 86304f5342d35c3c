import type { Page } from '@playwright/test';
import { links } from '@yvo/contract';
import { HOUR_MS, MINUTE_MS, toVenueTime } from '@yvo/rules';
import { runYvo } from '@yvo/testbed';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { StaffAccountsService } from '../../api/src/modules/moderation/staff-accounts.service';
import { startTestApi, type TestApi } from '../../api/src/testing/test-api';
import { expectOnTop, openTab, swipeCard } from '../support/cards';
import { completeSetup } from '../support/sign-in';
import {
  answerSheet,
  button,
  choosePicture,
  fill,
  shown,
  tap,
  timeInput,
} from '../support/staff';
import { test as base, expect } from '../support/test';

const VENUE = { lat: 41.8827, lng: -87.6233 };

interface Mailbox {
  url: string;
  /** The last email to each address. */
  last: Map<string, string>;
}

const test = base.extend<{ mailbox: Mailbox }>({
  mailbox: async ({}, provide) => {
    const last = new Map<string, string>();
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      async onData(stream, { envelope }, done) {
        const email = await text(stream);
        for (const { address } of envelope.rcptTo) last.set(address, email);
        done();
      },
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const { port } = smtp.server.address() as AddressInfo;
    await provide({ url: `smtp://127.0.0.1:${port}`, last });
    smtp.close();
  },

  api: async ({ mailbox }, provide) => {
    const api = await startTestApi({
      mode: 'production',
      email: { smtpUrl: mailbox.url, from: 'codes@example.org' },
    });
    await provide(api);
    await api.stop();
  },
});

/** The command needs PostgreSQL. On a machine without it, the test's database is in this process and so is the grant. */
const grantModerator = ({ app, databaseUrl }: TestApi, contact: string) =>
  databaseUrl
    ? runYvo(['grant-moderator', contact], { DATABASE_URL: databaseUrl })
    : app.get(StaffAccountsService).grantModerator(contact);

async function join(
  page: Page,
  mailbox: Mailbox,
  contact: string,
  name: string,
  age?: number,
) {
  await fill(page, { Email: contact });
  await tap(page, 'Send code');
  const code = () =>
    /(\d{6}) is your/.exec(mailbox.last.get(contact) ?? '')?.[1] ?? '';
  await expect.poll(code).not.toBe('');
  await fill(page, { 'Six-digit code': code() });
  await completeSetup(page, name, age);
  await expect(
    page.getByRole('tab', { name: 'Me', exact: true }),
  ).toBeVisible();
}

test('an empty production database becomes a running community, with no SQL', async ({
  api,
  mailbox,
  openPhone,
}) => {
  test.slow();
  const moderator = await openPhone();
  const staff = await openPhone();

  await test.step('the operator grants a moderator', async () => {
    await grantModerator(api, 'Moderator@Example.org');
    await join(
      moderator.page,
      mailbox,
      'moderator@example.org',
      'Sample Moderator',
      40,
    );
  });

  await test.step('who creates a partner and invites its staff', async () => {
    const { page } = moderator;
    await openTab(moderator, 'Me');
    await tap(page, 'Moderator mode', 'Partners', 'New partner');
    await answerSheet(page, 'Create partner', {
      'Organisation name': 'Greenway Friends',
    });
    await tap(page, 'Verify');
    await answerSheet(page, 'Verify');
    await tap(page, 'Invite staff');
    await answerSheet(page, 'Send invitation', {
      'Their email or phone': 'staff@example.org',
    });
    expect(mailbox.last.get('staff@example.org')).toContain(
      'staff of Greenway Friends',
    );
    await join(staff.page, mailbox, 'staff@example.org', 'Sample Staff', 30);
  });

  await test.step('who submit an opportunity, a reward and a pathway', async () => {
    const { page } = staff;
    const venueTime = (inMs: number) =>
      toVenueTime(Date.now() + inMs, 'America/Chicago');
    await openTab(staff, 'Me');
    await tap(page, 'Partner console', 'Opportunities', 'New opportunity');
    await fill(page, {
      Title: 'Riverbank clean-up',
      Description: 'Gloves and bags are provided.',
      Address: '1 Sample Street',
      Pin: `41°52'57.7"N 87°37'23.9"W`,
      'Chips for checking in': '25',
      'Service hours': '2,5',
    });
    await page.getByRole('checkbox', { name: 'Outdoors' }).click();
    await timeInput(page, 'Starts').fill(venueTime(3 * HOUR_MS));
    await timeInput(page, 'Ends').fill(venueTime(6 * HOUR_MS));
    await tap(page, 'Save draft', 'Submit for vetting');
    await expect(shown(page, 'With a moderator')).toBeVisible();

    await tap(page, 'Back', 'Back', 'Rewards', 'New reward');
    await fill(page, {
      Title: 'Hot chocolate',
      'Cost in chips': '30',
      Stock: '5',
    });
    await choosePicture(page, 'Choose a picture');
    await expect(button(page, 'Change the picture')).toBeVisible();
    await tap(page, 'Send for vetting');
    await expect(shown(page, 'With a moderator')).toBeVisible();

    await tap(page, 'Back', 'Back', 'Pathways', 'New pathway');
    await fill(page, {
      Title: 'First steps',
      'Milestone title': 'Show up',
      'Bonus in chips': '15',
      'What to do': 'Help outdoors',
    });
    await page.getByRole('radio', { name: 'Done by a check-in' }).click();
    await page.getByRole('radio', { name: 'Outdoors' }).click();
    await tap(page, 'Send for vetting');
    await expect(shown(page, 'With a moderator')).toBeVisible();
  });

  const member = await openPhone({ at: VENUE });

  await test.step('which a member sees only once the moderator approves', async () => {
    await join(member.page, mailbox, 'member@example.org', 'Sample Member');
    await expect(shown(member.page, /seen everything nearby/)).toBeVisible();

    const { page } = moderator;
    await tap(page, 'Back', 'Back', 'Queue');
    for (const name of ['Riverbank clean-up', 'Hot chocolate', 'First steps']) {
      const card = page.getByRole('article', { name });
      await tap(card, 'Approve');
      await expect(card).toHaveCount(0);
    }
    await expect(shown(page, 'All caught up')).toBeVisible();

    await api.runJobs();
    await member.page.reload();
    await expectOnTop(member, 'Riverbank clean-up');
    await swipeCard(member, 'right');
  });

  await test.step('and uses: a check-in and a milestone pay for the reward', async () => {
    const { page } = member;
    await openTab(member, 'Calendar');
    await expect(shown(page, 'Riverbank clean-up')).toBeVisible();
    api.clock.advance(3 * HOUR_MS + 10 * MINUTE_MS);
    await page.goto(links.discover);
    await page
      .getByRole('button', { name: /Riverbank clean-up.*Check in/ })
      .click();
    await expect(shown(page, /Show up/)).toBeVisible();
    await tap(page, 'Done');

    await openTab(member, 'Shop');
    await tap(page, 'Hot chocolate', 'Redeem for 30 chips');
    const code = await page.getByRole('group', { name: /^Code / }).innerText();

    await tap(staff.page, 'Back', 'Back', 'Check a code');
    await fill(staff.page, { 'Reward code': code });
    await tap(staff.page, 'Look up', 'Confirm and hand over');
    await expect(shown(page, /^Used$/)).toBeVisible();
    await page.goto(links.chips);
    await expect(shown(page, /^10$/)).toBeVisible();
  });
});
