import type { Redemption } from '@yvo/contract';
import { randomUUID } from 'node:crypto';
import type { TestAccount } from './fixtures';
import type { TestApi } from './test-api';

interface Priced {
  id: string;
  cost: number;
}

/** The request alone, for a test of its answer. */
export const askToRedeem = (
  api: TestApi,
  member: TestAccount,
  { id: rewardId, cost }: Priced,
  id: string = randomUUID(),
) => api.as(member).post('/redemptions').send({ id, rewardId, cost });

export async function redeem(
  api: TestApi,
  member: TestAccount,
  reward: Priced,
  id?: string,
): Promise<Redemption> {
  return (await askToRedeem(api, member, reward, id).expect(201)).body;
}

export const atCounter = (
  api: TestApi,
  staff: TestAccount,
  action: 'look-up' | 'verify' | 'cancel',
  code: string,
  reason?: string,
) =>
  api.as(staff).post(`/partner/redemptions/${action}`).send({ code, reason });

export async function balanceOf(
  api: TestApi,
  member: TestAccount,
): Promise<number> {
  return (await api.as(member).get('/ledger').expect(200)).body.balance;
}

export async function stockOf(
  api: TestApi,
  viewer: TestAccount,
  reward: { id: string },
): Promise<number> {
  return (await api.as(viewer).get(`/rewards/${reward.id}`).expect(200)).body
    .stock;
}

/** A member who has just redeemed a 30-chip reward and has 20 chips left, and staff of its partner. */
export async function issuedCode(api: TestApi) {
  const reward = await api.make.reward();
  const member = await api.make.member({ chips: 50 });
  const staff = await api.make.staff({ id: reward.partnerId });
  const redemption = await redeem(api, member, reward);
  return { reward, member, staff, redemption, code: redemption.code };
}
