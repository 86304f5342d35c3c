import { links } from '@yvo/contract';
import { randomUUID } from 'node:crypto';
import { redeem } from '../../../api/src/testing/shop-steps';
import { openTab } from '../../support/cards';
import { LONG, longMember, longPartner } from '../../support/long-words';
import { fill } from '../../support/staff';
import { atEachSize, test } from '../../support/tour';

atEachSize(() => {
  test('the shop, a goal and a code hold', async ({ api, start }) => {
    const { id: partnerId } = await longPartner(api);
    await api.make.reward({ partnerId, title: LONG.reward, stock: 100_000 });
    await api.make.reward({ partnerId, title: 'Bicycle', cost: 100_000 });
    await api.make.reward({ partnerId, title: 'Book voucher', stock: 0 });
    const tour = await start({
      as: await longMember(api, 0, 1100),
      path: links.shop,
    });
    const { page, phone } = tour;
    await tour.check('shop with long words', LONG.reward);
    await tour.checkSheet('Bicycle', 'Bicycle');
    await tour.tap(LONG.reward);
    await tour.check('sheet redeem', 'Left after this');
    await tour.tap('Redeem for 30 chips');
    await tour.check('unused code', 'Show this to staff');
    await tour.tap('Back');
    await openTab(phone, 'My rewards (1)');
    await tour.check('my rewards');

    await page.goto(links.chips);
    await tour.checkSheet('Pick a goal', 'Pick a goal');
    await page.goto(links.reward(randomUUID()));
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Try again' })
      .waitFor();
    await tour.inspect('sheet reward that is gone');

    await page.goto(links.shop);
    await tour.tap(LONG.reward);
    await page.route(/api.*redemptions/, (route) => route.abort());
    await tour.tap('Redeem for 30 chips');
    await tour.check('sheet purchase with no reply', "We didn't hear back");
  });

  test("the counter's results hold", async ({ api, start }) => {
    const partner = await longPartner(api);
    const member = await longMember(api, 0, 60);
    const reward = await api.make.reward({
      partnerId: partner.id,
      title: LONG.reward,
    });
    const used = await redeem(api, member, reward);
    const refunded = await redeem(api, member, reward);
    const tour = await start({
      as: await api.make.staff(partner),
      path: links.counter,
    });
    async function lookUp(code: string) {
      await fill(tour.page, { 'Reward code': code });
      await tour.tap('Look up');
    }

    await lookUp(used.code);
    await tour.check('counter ready', 'Ready to use');
    await tour.tap('Confirm and hand over');
    await tour.check('counter confirmed', 'The code is now used');
    await tour.tap('Next code');
    await lookUp(used.code);
    await tour.check('counter used already', 'Already used');
    await tour.tap('Next code');
    await lookUp(refunded.code);
    await tour.tap('Cancel and refund');
    await tour.check('counter cancelling', 'Keep the code');
    await tour.tap('Refund 30 chips');
    await tour.check('counter cancelled', 'is in stock again');
    await tour.tap('Next code');
    await lookUp('222222');
    await tour.page.getByRole('alert').waitFor();
    await tour.check('counter unknown code');

    await tour.page.goto(`${links.ownReward(reward.id)}/redemptions`);
    await tour.check('redemptions filled', LONG.name);
  });
});
