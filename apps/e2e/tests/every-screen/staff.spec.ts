import { links } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import {
  checkInItem,
  claimItem,
} from '../../../api/src/testing/check-in-steps';
import { StaffSteps } from '../../../api/src/testing/staff-steps';
import type { TestApi } from '../../../api/src/testing/test-api';
import {
  LONG,
  longMember,
  longOpportunity,
  longPartner,
} from '../../support/long-words';
import { atEachSize, test } from '../../support/tour';

const NEW_YORK = { lat: 40.71, lng: -74 };

/** A partner with an event under way, where one member is flagged and another waits for staff. */
async function busyPartner(api: TestApi) {
  const partner = await longPartner(api);
  const steps = new StaffSteps(
    api,
    await api.make.staff(partner, {
      displayName: LONG.name,
      authId: LONG.contact,
    }),
    await api.make.moderator(),
  );
  const startsInMs = -10 * MINUTE_MS;
  const venue = await longOpportunity(api, {
    partnerId: partner.id,
    startsInMs,
  });
  const far = await longOpportunity(api, { ...NEW_YORK, startsInMs });
  const flagged = await longMember(api);
  await api.sync(flagged, checkInItem(api, far), checkInItem(api, venue));
  await api.sync(await longMember(api, 1), claimItem(api, venue));
  return { partner, steps, venue, flagged };
}

atEachSize(() => {
  test("a partner's lists and sheets hold", async ({ api, start }) => {
    const { steps, venue } = await busyPartner(api);
    const listing = await steps.publish('opportunity', {
      address: LONG.address,
    });
    await steps
      .edit('opportunity', listing.id, { title: LONG.title })
      .expect(200);
    const reward = await steps.publish('reward', { title: LONG.reward });
    const pathway = await steps.publish('pathway', { title: LONG.title });
    const tour = await start({
      as: steps.staff,
      path: links.attendance(venue.id),
    });
    const { page, phone } = tour;
    await tour.check('attendance filled', 'says "I was there"');
    await tour.checkSheet(`Decline ${LONG.name}?`, `Decline ${LONG.name}`);

    await page.goto(links.ownOpportunity(listing.id));
    await tour.check('own opportunity with a change', 'Discard this change');
    await tour.checkSheet('Discard this change?', 'Discard this change');
    await tour.checkSheet('Cancel this opportunity?', 'Cancel opportunity');
    await tour.tap('Edit');
    await tour.checkSheet('Earlier venues', 'Earlier venue');
    await phone.denyLocation();
    await tour.checkSheet('Location is blocked', 'Where I am now');

    await page.goto(links.ownReward(reward.id));
    await tour.checkSheet('Restock', 'Restock');
    await page.goto(`${links.ownPathway(pathway.id)}/edit`);
    await tour.checkSheet('Remove this milestone?', 'Remove milestone 1');
    await page.goto('/partner/rewards/new');
    await tour.tap('Send for vetting');
    await tour.check('form with errors', 'Not saved');
  });

  test("a moderator's lists and sheets hold", async ({ api, start }) => {
    const { partner, steps, venue, flagged } = await busyPartner(api);
    await steps.submit('opportunity', {
      title: LONG.title,
      address: LONG.address,
    });
    await steps.publish('reward', { title: LONG.reward });
    const reporter = api.as(await api.make.member());
    for (const subject of [{ opportunityId: venue.id }, { userId: flagged.id }])
      await reporter
        .post('/reports')
        .send({ ...subject, text: LONG.reason })
        .expect(201);
    const tour = await start({ as: steps.moderator, path: links.moderation });
    const { page } = tour;

    await tour.tap('Queue');
    await tour.check('queue with long words', LONG.title);
    await tour.checkSheet(`Reject ${LONG.title}?`, 'Reject');
    await tour.tap('Back', 'Reports');
    await tour.check('reports filled', LONG.reason);
    await tour.checkSheet(`Take down ${LONG.title}?`, 'Take down');
    await tour.tap('Back', 'Flagged check-ins');
    await tour.check('flags filled', 'Close flag');
    await tour.tap(LONG.name);
    await tour.checkSheet('Correct birth year', 'Correct birth year');
    await tour.checkSheet(`Suspend @${flagged.handle}?`, 'Suspend');

    await page.goto(`/moderation/partners/${partner.id}`);
    await tour.check('partner with long words', LONG.reward);
    await tour.checkSheet('Invite staff', 'Invite staff');
    await tour.checkSheet('Remove from staff?', `Remove ${LONG.contact}`);
    await tour.checkSheet('Remove verification?', 'Remove verification');
    const unverified = await api.make.partner({ verified: false });
    await page.goto(`/moderation/partners/${unverified.id}`);
    await tour.checkSheet('Verify this partner?', 'Verify');
    await page.goto('/moderation/partners');
    await tour.checkSheet('New partner', 'New partner');
  });
});
