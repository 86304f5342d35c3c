import type {
  RedeemRequest,
  Redemption,
  Settlement,
  SwipeDirection,
} from '@yvo/contract';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiFailure } from '@/api/failure';
import type { SavedValue } from '@/stores/core/saved';
import type { TestAccount } from '../../../api/src/testing/fixtures';
import { checkIn, markRead, swipe, unswipe } from '../kit/actions';
import type { Fate } from '../kit/network';
import type { Phone } from '../kit/phone';
import type { Dice } from './dice';
import type { Town } from './town';

const FATES: Fate[] = [
  'loseRequest',
  'loseReply',
  'loseReply',
  'repeat',
  'repeat',
  'portal',
];
const IN_FLIGHT: SavedValue<RedeemRequest | null> = {
  key: 'test-redemption',
  initial: null,
};

/** A member using one phone at random. It notes all that the app confirmed, to hold the server to afterwards. */
export class Actor {
  readonly itemIds: string[] = [];
  readonly lastChoices = new Map<string, SwipeDirection | null>();
  readonly attended = new Map<string, number>();
  readonly ticked = new Set<string>();
  readonly read = new Set<string>();
  readonly redeemed = new Map<string, Redemption>();
  /** Redemptions that the member was told did not happen. */
  readonly notBought = new Set<string>();
  readonly mishaps = { kills: 0, faultyRequests: 0 };

  constructor(
    readonly member: TestAccount,
    readonly phone: Phone,
    private readonly town: Town,
    private readonly dice: Dice,
  ) {}

  async play(
    paceMs: number,
    networkDice: Dice,
    over: AbortSignal,
  ): Promise<void> {
    const { phone, dice } = this;
    phone.network.fate = () => {
      if (!networkDice.chance(0.15)) return 'deliver';
      this.mishaps.faultyRequests += 1;
      return networkDice.pick(FATES);
    };
    while (!over.aborted) {
      await sleep(dice.fraction() * 2 * paceMs);
      if (dice.chance(0.06)) await this.dieBeforeSending();
      else await this.act();
      if (dice.chance(0.03)) await this.restart();
      if (dice.chance(0.03)) phone.network.dropSockets();
      if (dice.chance(0.04)) phone.goOffline();
      else if (dice.chance(0.3)) phone.goOnline();
    }
    phone.network.fate = () => 'deliver';
    phone.goOnline();
  }

  /** Asks what became of a redemption whose answer was lost, as the shop does. False while it is still unknown. */
  async settle(): Promise<boolean> {
    const { api, stores } = this.phone.device;
    const request = stores.saved.read(IN_FLIGHT);
    if (!request) return true;
    const reply = await api
      .post<Settlement>(`/redemptions/${request.id}/settle`)
      .catch(() => undefined);
    if (reply) await this.conclude(request.id, reply.data.redemption);
    return reply !== undefined;
  }

  private async conclude(id: string, redemption: Redemption | null) {
    if (redemption) this.redeemed.set(id, redemption);
    else this.notBought.add(id);
    await this.phone.device.stores.saved.save(IN_FLIGHT, null);
  }

  private async restart(): Promise<void> {
    this.mishaps.kills += 1;
    await this.phone.restart();
  }

  private async dieBeforeSending(): Promise<void> {
    const { network } = this.phone;
    const { connected } = network;
    network.connected = false;
    await this.act();
    await this.restart();
    if (connected) this.phone.goOnline();
  }

  private async act(): Promise<void> {
    const action = this.dice.pick([
      ...Array<() => Promise<string>>(5).fill(() => this.choose()),
      () => this.attend(),
      () => this.attend(),
      () => this.tick(),
      () => this.readOne(),
      () => this.redeem(),
    ]);
    const id = await action();
    if (id) this.itemIds.push(id);
  }

  private choose(): Promise<string> {
    const card = this.dice.pick(this.town.cards);
    const choice = this.dice.pick([
      'interest',
      'interest',
      'pass',
      null,
    ] as const);
    this.lastChoices.set(card.id, choice);
    return choice ? swipe(this.phone, card, choice) : unswipe(this.phone, card);
  }

  private attend(): Promise<string> {
    const event = this.dice.pick(this.town.onNow);
    if (this.dice.chance(0.2))
      return checkIn(this.phone, event, this.town.farAway);
    this.attended.set(event.id, event.chipValue);
    return checkIn(this.phone, event);
  }

  private tick(): Promise<string> {
    const taskId = this.dice.pick(this.town.taskIds);
    this.ticked.add(taskId);
    return this.phone.enqueue({ kind: 'task', taskId });
  }

  private readOne(): Promise<string> {
    const { id } = this.dice.pick(this.phone.rows('notifications'));
    this.read.add(id);
    return markRead(this.phone, id);
  }

  private async redeem(): Promise<undefined> {
    const { api, stores } = this.phone.device;
    const { id: rewardId, cost } = this.dice.pick(this.town.rewards);
    if (!(await this.settle())) return;
    const request = { id: randomUUID(), rewardId, cost };
    await stores.saved.save(IN_FLIGHT, request);
    try {
      const { data } = await api.post<Redemption>('/redemptions', request);
      await this.conclude(request.id, data);
    } catch (error) {
      const refused = error instanceof ApiFailure && error.kind === 'refused';
      await (refused ? this.conclude(request.id, null) : this.settle());
    }
  }
}
