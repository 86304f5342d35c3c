import {
  VETTING_PATHS,
  type ListingKind,
  type OpportunityInput,
  type PathwayInput,
  type RewardInput,
  type VettedKind,
} from '@yvo/contract';
import { DAY_MS, HOUR_MS } from '@yvo/rules';
import { crc32, deflateSync } from 'node:zlib';
import { CHICAGO, type TestAccount } from './fixtures';
import type { TestApi } from './test-api';

function pngChunk(name: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(name), data]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(data.length);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return chunk;
}

/** A plain grey picture. */
export function png(width = 8, height = 8): Buffer {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 0, 0, 0, 0]);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  const line = Buffer.alloc(width + 1, 160).fill(0, 0, 1);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    pngChunk('IHDR', header),
    pngChunk('IDAT', deflateSync(Buffer.alloc(line.length * height, line))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

export const REWARD: RewardInput = {
  title: 'Hot chocolate',
  description: 'One regular cup.',
  cost: 30,
  stock: 10,
};

export const PATHWAY: PathwayInput = {
  title: 'First steps',
  description: 'Get started as a volunteer.',
  milestones: [
    {
      title: 'Get ready',
      chipBonus: 10,
      tasks: [
        { title: 'Read the guide', kind: 'manual' },
        { title: 'Tell an adult', kind: 'manual' },
      ],
    },
    {
      title: 'Show up',
      chipBonus: 50,
      tasks: [
        { title: 'Help outdoors', kind: 'checkin', opportunityTag: 'outdoors' },
      ],
    },
  ],
};

/** One partner's staff and a moderator, working through the real routes. */
export class StaffSteps {
  constructor(
    private readonly api: TestApi,
    readonly staff: TestAccount,
    readonly moderator: TestAccount,
  ) {}

  static async start(api: TestApi): Promise<StaffSteps> {
    return new StaffSteps(
      api,
      await api.make.staff(),
      await api.make.moderator(),
    );
  }

  opportunityInput(startsInMs = DAY_MS): OpportunityInput {
    return {
      title: 'Riverbank clean-up',
      description: 'Gloves and bags are provided.',
      tags: ['outdoors'],
      ...CHICAGO,
      address: '1 Sample Street',
      startAt: this.api.clock.iso(startsInMs),
      endAt: this.api.clock.iso(startsInMs + 2 * HOUR_MS),
      chipValue: 10,
      serviceHours: 2,
    };
  }

  /** An opportunity is then a draft, and the others are pending. */
  async create(kind: ListingKind, values: object = {}) {
    const input = {
      opportunity: this.opportunityInput(),
      reward: REWARD,
      pathway: PATHWAY,
    }[kind];
    const reply = await this.api
      .as(this.staff)
      .post(`/partner/${VETTING_PATHS[kind]}`)
      .send({ ...input, ...values })
      .expect(201);
    return reply.body;
  }

  async submit(kind: ListingKind, values?: object) {
    const created = await this.create(kind, values);
    if (kind !== 'opportunity') return created;
    return (await this.act(kind, created.id, 'submit').expect(200)).body;
  }

  async publish(kind: ListingKind, values?: object) {
    const { id } = await this.submit(kind, values);
    return (await this.approve(kind, id).expect(200)).body;
  }

  edit(kind: VettedKind, id: string, values: object) {
    return this.api.as(this.staff).patch(this.pathOf(kind, id)).send(values);
  }

  async read(kind: VettedKind, id: string) {
    return (
      await this.api.as(this.staff).get(this.pathOf(kind, id)).expect(200)
    ).body;
  }

  act(kind: VettedKind, id: string, action: string, body?: object) {
    return this.api
      .as(this.staff)
      .post(`${this.pathOf(kind, id)}/${action}`)
      .send(body);
  }

  upload(data: Buffer, type = 'image/png') {
    return this.api
      .as(this.staff)
      .post('/partner/images')
      .type(type)
      .send(data);
  }

  moderate(path: string, body?: object) {
    return this.api.as(this.moderator).post(`/moderation/${path}`).send(body);
  }

  approve(kind: VettedKind, id: string, version?: number) {
    return this.moderate(`${VETTING_PATHS[kind]}/${id}/approve`, { version });
  }

  reject(kind: VettedKind, id: string, reason = 'Say who supervises.') {
    return this.moderate(`${VETTING_PATHS[kind]}/${id}/reject`, { reason });
  }

  takeDown(kind: ListingKind, id: string, reason = 'Not safe.') {
    return this.moderate(`${VETTING_PATHS[kind]}/${id}/take-down`, { reason });
  }

  /** Every page of one of the moderator's lists. */
  async listed(path: string, limit = 100) {
    const items = [];
    let cursor: string | undefined;
    do {
      const { body } = await this.api
        .as(this.moderator)
        .get(`/moderation/${path}`)
        .query({ cursor, limit })
        .expect(200);
      items.push(...body.items);
      cursor = body.nextCursor ?? undefined;
    } while (cursor);
    return items;
  }

  async queued(id: string) {
    return (await this.listed('queue')).find((item) => item.id === id);
  }

  private pathOf(kind: VettedKind, id: string): string {
    return kind === 'partner'
      ? '/partner/organisation'
      : `/partner/${VETTING_PATHS[kind]}/${id}`;
  }
}
