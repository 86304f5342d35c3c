import type { Page, PullReply } from '@yvo/contract';
import type { Agent } from 'supertest';

/** Finds the id that a route's `[id]` stands for, in the demo's sample data. */
type FindId = (api: Agent) => Promise<string | undefined>;

/** Route files under `apps/mobile/app`, each with how to find its id if it takes one. */
export type Screens = Record<string, FindId | null>;

const firstOf =
  (path: string): FindId =>
  async (api) =>
    ((await api.get(path).expect(200)).body as Page<{ id: string }>).items[0]
      ?.id;

const checkIn: FindId = async (api) => {
  const reply = await api
    .post('/pull')
    .send({ collections: { checkIns: {} } })
    .expect(200);
  const first = (reply.body as PullReply).updates.checkIns?.rows[0];
  return typeof first === 'object' ? first.row.id : undefined;
};

const ownOpportunity = firstOf('/partner/opportunities');
const ownReward = firstOf('/partner/rewards');
const ownPathway = firstOf('/partner/pathways');

/** The screens that each of the demo's accounts opens. */
export const SCREENS = {
  member: {
    index: null,
    '+not-found': null,
    '(tabs)/discover': null,
    '(tabs)/calendar': null,
    '(tabs)/feed': null,
    '(tabs)/shop': null,
    '(tabs)/me': null,
    '(app)/opportunity/[id]': firstOf('/discover'),
    '(app)/check-in/[id]': checkIn,
    '(app)/chips': null,
    '(app)/redemption/[id]': firstOf('/redemptions'),
    '(app)/friends/index': null,
    '(app)/friends/scan': null,
    '(app)/friends/[id]': firstOf('/members?handle=maya'),
    '(app)/pathways/index': null,
    '(app)/pathways/[id]': firstOf('/pathways'),
    '(app)/impact': null,
    '(app)/progress': null,
    '(app)/notifications': null,
    '(app)/profile': null,
    '(app)/settings/index': null,
    '(app)/settings/contact': null,
    '(app)/settings/home-area': null,
    '(app)/settings/sharing': null,
    '(app)/settings/blocked': null,
  },
  partner: {
    '(partner)/partner/index': null,
    '(partner)/partner/counter': null,
    '(partner)/partner/attendance/[id]': ownOpportunity,
    '(partner)/partner/opportunities/index': null,
    '(partner)/partner/opportunities/new': null,
    '(partner)/partner/opportunities/[id]/index': ownOpportunity,
    '(partner)/partner/opportunities/[id]/edit': ownOpportunity,
    '(partner)/partner/opportunities/[id]/copy': ownOpportunity,
    '(partner)/partner/rewards/index': null,
    '(partner)/partner/rewards/new': null,
    '(partner)/partner/rewards/[id]/index': ownReward,
    '(partner)/partner/rewards/[id]/edit': ownReward,
    '(partner)/partner/rewards/[id]/redemptions': ownReward,
    '(partner)/partner/pathways/index': null,
    '(partner)/partner/pathways/new': null,
    '(partner)/partner/pathways/[id]/index': ownPathway,
    '(partner)/partner/pathways/[id]/edit': ownPathway,
    '(partner)/partner/organisation/index': null,
    '(partner)/partner/organisation/edit': null,
  },
  moderator: {
    '(moderator)/moderation/index': null,
    '(moderator)/moderation/queue': null,
    '(moderator)/moderation/reports': null,
    '(moderator)/moderation/flags': null,
    '(moderator)/moderation/refund': null,
    '(moderator)/moderation/log': null,
    '(moderator)/moderation/partners/index': null,
    '(moderator)/moderation/partners/[id]': firstOf('/moderation/partners'),
    '(moderator)/moderation/members/index': null,
    '(moderator)/moderation/members/[id]': firstOf(
      '/moderation/members?handle=alex',
    ),
  },
} satisfies Record<string, Screens>;

/** The address of a route file, as expo-router works it out. */
export const pathOf = (route: string, id = '') =>
  `/${route.replace(/\(\w+\)\/|\/?index$/g, '').replace('[id]', id)}`;
