import { Injectable } from '@nestjs/common';
import {
  links,
  type OwnOrganisation,
  type PartnerContent,
} from '@yvo/contract';
import { eq } from 'drizzle-orm';
import { notFound } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import type { Queries, Tx } from '../../../database/database';
import { partners } from '../../../database/schema/accounts';
import { ImagesService } from '../../images/images.service';
import { LiveUpdates } from '../../realtime/live-updates';
import {
  changeOf,
  type Standing,
  type Subject,
  type Vettable,
} from '../../vetting/vettable';

const contentColumns = { name: partners.name, logoUrl: partners.logoUrl };

/** A moderator writes a partner's first name, so it is live from the start and every edit is a change. */
@Injectable()
export class OrganisationRecords implements Vettable<'partner'> {
  readonly kind = 'partner';

  constructor(
    private readonly clock: Clock,
    private readonly images: ImagesService,
    private readonly live: LiveUpdates,
  ) {}

  link(): string {
    return links.organisation;
  }

  async read(queries: Queries, id: string): Promise<OwnOrganisation> {
    const [row] = await queries.orm
      .select({
        ...contentColumns,
        id: partners.id,
        version: partners.version,
        verified: partners.verified,
        change: changeOf<'partner'>(partners.id, this.clock.iso()),
      })
      .from(partners)
      .where(eq(partners.id, id));
    if (!row) throw notFound(this.kind);
    return row;
  }

  async lock(tx: Tx, id: string): Promise<Subject<'partner'> | undefined> {
    const [row] = await tx.orm
      .select({ version: partners.version, content: contentColumns })
      .from(partners)
      .where(eq(partners.id, id))
      .for('no key update');
    return row && { ...row, id, partnerId: id, live: true };
  }

  async store(tx: Tx, id: string, content: PartnerContent): Promise<void> {
    await tx.orm.update(partners).set(content).where(eq(partners.id, id));
  }

  async mark(tx: Tx, id: string, { version }: Standing): Promise<void> {
    await tx.orm.update(partners).set({ version }).where(eq(partners.id, id));
  }

  async publish(
    tx: Tx,
    _before: Subject<'partner'>,
    { logoUrl }: PartnerContent,
  ): Promise<void> {
    await this.images.approve(tx, logoUrl);
    this.announce(tx);
  }

  /** Everything that shows a partner's name, logo or verified mark. */
  announce(tx: Tx): void {
    tx.afterCommit(() =>
      this.live.sendToAll('changed', {
        collections: ['me', 'opportunities', 'rewards', 'pathways'],
      }),
    );
  }
}
