import { Injectable, type OnModuleInit } from '@nestjs/common';
import { API_PREFIX, type ImageType } from '@yvo/contract';
import { DAY_MS, idField } from '@yvo/rules';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import { JPG } from 'image-size/types/jpg';
import { PNG } from 'image-size/types/png';
import { WEBP } from 'image-size/types/webp';
import { randomUUID } from 'node:crypto';
import { invalid, notFound } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { RateLimiter, type RateLimit } from '../../common/rate-limiter';
import { Database, type Tx } from '../../database/database';
import { images } from '../../database/schema/moderation';
import { Jobs } from '../jobs/jobs';

const URL_PREFIX = `${API_PREFIX}/images/`;
// A small file can unpack to a picture that fills a cheap phone's memory.
const LONGEST_SIDE = 4096;
const UNUSED_KEPT_MS = 7 * DAY_MS;

const UPLOADS: RateLimit = {
  name: 'images',
  allowed: 200,
  perMs: DAY_MS,
  message: 'That is over 200 images a day. Try again tomorrow.',
};

const FORMATS = [
  ['image/png', PNG],
  ['image/jpeg', JPG],
  ['image/webp', WEBP],
] as const;

/** Goes by the bytes, never by what the request calls them. */
function measure(data: Uint8Array) {
  try {
    const [type, format] =
      FORMATS.find(([, each]) => each.validate(data)) ?? [];
    return type && format && { ...format.calculate(data), type };
  } catch {
    return undefined;
  }
}

function typeOf(data: Uint8Array): ImageType {
  const image = measure(data);
  if (!image?.width || !image.height)
    throw invalid({ image: 'Use a PNG, JPEG or WebP picture.' });
  if (Math.max(image.width, image.height) > LONGEST_SIDE)
    throw invalid({
      image: `Use a picture of at most ${LONGEST_SIDE} pixels a side.`,
    });
  return image.type;
}

function idIn(url: string): string | null {
  const reading = idField.read(url.slice(URL_PREFIX.length));
  return 'value' in reading && url === URL_PREFIX + reading.value
    ? reading.value
    : null;
}

@Injectable()
export class ImagesService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limiter: RateLimiter,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.every('drop-unused-images', DAY_MS, () => this.dropUnused());
  }

  /** Gives the path that members can fetch once a moderator has approved what uses it. */
  async upload(partnerId: string, data: Uint8Array): Promise<string> {
    const type = typeOf(data);
    await this.limiter.spend(UPLOADS, partnerId);
    const id = randomUUID();
    await this.db.orm
      .insert(images)
      .values({ id, partnerId, type, data, createdAt: this.clock.iso() });
    return URL_PREFIX + id;
  }

  readApproved(id: string) {
    return this.read(id, eq(images.approved, true));
  }

  /** For staff, as a data URI: an unvetted picture has no address that could be passed on. */
  async preview(id: string, partnerId?: string): Promise<string> {
    const { type, data } = await this.read(
      id,
      partnerId ? eq(images.partnerId, partnerId) : undefined,
    );
    return `data:${type};base64,${data.toString('base64')}`;
  }

  /** Answers 400 on `field` unless the URL is empty or one of this partner's uploads. */
  async requireOwn(
    tx: Tx,
    partnerId: string,
    field: string,
    url: string | null | undefined,
  ): Promise<void> {
    if (!url) return;
    const id = idIn(url);
    const own = id && and(eq(images.id, id), eq(images.partnerId, partnerId));
    if (!own || !(await tx.orm.$count(images, own)))
      throw invalid({ [field]: 'Upload the picture here first.' });
  }

  async approve(tx: Tx, url: string | null): Promise<void> {
    const id = url && idIn(url);
    if (id)
      await tx.orm
        .update(images)
        .set({ approved: true })
        .where(eq(images.id, id));
  }

  /** Its address stops answering, unless it is also a logo or on another approved reward. */
  async withdraw(tx: Tx, url: string | null): Promise<void> {
    const id = url && idIn(url);
    if (!id) return;
    const shownElsewhere = sql`(
      exists (select from partners where logo_url = ${url})
      or exists (select from rewards where image_url = ${url} and status in ('live', 'paused')))`;
    await tx.orm
      .update(images)
      .set({ approved: shownElsewhere })
      .where(eq(images.id, id));
  }

  private async read(id: string, allowed: SQL | undefined) {
    const [image] = await this.db.orm
      .select({ type: images.type, data: images.data })
      .from(images)
      .where(and(eq(images.id, id), allowed));
    if (!image) throw notFound('image');
    return { type: image.type, data: Buffer.from(image.data) };
  }

  private dropUnused() {
    return this.db.orm.delete(images).where(
      and(
        lt(images.createdAt, this.clock.iso(-UNUSED_KEPT_MS)),
        sql`${URL_PREFIX} || ${images.id} not in (
          select url from (
            select image_url as url from rewards
            union all select logo_url from partners
            union all select coalesce(content ->> 'imageUrl', content ->> 'logoUrl') from submissions
            union all select content ->> 'imageUrl' from take_downs
          ) used where url is not null)`,
      ),
    );
  }
}
