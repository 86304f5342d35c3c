import { links } from '@yvo/contract';
import { socialSteps } from '../../../api/src/testing/social-steps';
import { LONG, longMember } from '../../support/long-words';
import { fill } from '../../support/staff';
import { atEachSize, test } from '../../support/tour';

atEachSize(() => {
  test('friends, requests and their sheets hold', async ({ api, start }) => {
    const { ask, block } = socialSteps(api);
    const member = await longMember(api);
    const friend = await longMember(api, 1);
    await api.make.friends(member, friend);
    await ask(await longMember(api, 2), member);
    await ask(member, await longMember(api, 3));
    await block(member, await longMember(api, 4));
    const stranger = await longMember(api, 5);
    const tour = await start({ as: member, path: links.friends });
    const { page } = tour;
    await tour.check('friends with long names', 'Only accept people');
    await tour.checkSheet('Your friend code', 'My code');
    await fill(page, { "Friend's handle": stranger.handle });
    await tour.check('friends before a search', 'Search for @');
    await tour.tap(`Search for @${stranger.handle}`);
    await tour.check('friends with one found', /^Add$/);

    await page.goto(links.friend(friend.id));
    await tour.check('friend with a long name', 'Nothing shared yet');
    const menu = 'Remove, block or report';
    await tour.checkSheet(LONG.name, menu);
    await tour.checkSheet('Remove Maximiliana?', menu, 'Remove friend');
    await tour.checkSheet('Block Maximiliana?', menu, 'Block');
    await tour.checkSheet('Report this person', menu, 'Report');

    await page.goto(links.blocked);
    await tour.check('blocked with a long name', LONG.name);
    await tour.checkSheet('Unblock Maximiliana?', `Unblock ${LONG.name}`);
  });
});
