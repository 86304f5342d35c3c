import { Injectable } from '@nestjs/common';
import type { OwnPathway, Page, PathwayInput } from '@yvo/contract';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { Clock } from '../../../common/clock';
import { timeKey, toPage, type PageDto } from '../../../common/paging';
import { timeOrder } from '../../../common/time-order';
import { Database, type Tx } from '../../../database/database';
import { pathways } from '../../../database/schema/pathways';
import { SubmissionsService } from '../../vetting/submissions.service';
import { ownedBy, type Actor } from '../actor';
import { keepIds } from './keep-ids';
import { PathwayRecords } from './pathway-records';

@Injectable()
export class OwnPathwaysService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly records: PathwayRecords,
    private readonly submissions: SubmissionsService,
  ) {}

  async list(
    { partnerId }: Actor,
    { cursor, limit }: PageDto,
  ): Promise<Page<OwnPathway>> {
    const { pastCursor, order } = timeOrder(
      'newest',
      [pathways.createdAt, pathways.id],
      cursor,
    );
    const rows = await this.records
      .select(this.db)
      .where(and(eq(pathways.partnerId, partnerId), pastCursor))
      .orderBy(...order)
      .limit(limit + 1);
    return toPage(rows, limit, timeKey);
  }

  async read(staff: Actor, id: string): Promise<OwnPathway> {
    return ownedBy(staff, 'pathway', await this.records.read(this.db, id));
  }

  create(
    staff: Actor,
    { title, description, milestones }: PathwayInput,
  ): Promise<OwnPathway> {
    return this.db.transaction(async (tx) => {
      const id = randomUUID();
      await tx.orm.insert(pathways).values({
        id,
        partnerId: staff.partnerId,
        title,
        description,
        createdAt: this.clock.iso(),
      });
      await this.records.store(tx, id, {
        title,
        description,
        milestones: keepIds(milestones, []),
      });
      await this.submissions.submit(
        tx,
        this.records,
        await this.lock(tx, staff, id),
      );
      return this.records.read(tx, id);
    });
  }

  edit(
    staff: Actor,
    id: string,
    input: Partial<PathwayInput>,
  ): Promise<OwnPathway> {
    return this.db.transaction(async (tx) => {
      const pathway = await this.lock(tx, staff, id);
      const stored = await this.records.everyMilestone(tx, id);
      await this.submissions.edit(tx, this.records, pathway, (latest) => ({
        title: input.title ?? latest.title,
        description: input.description ?? latest.description,
        milestones: keepIds(input.milestones ?? latest.milestones, [
          ...stored,
          ...latest.milestones,
        ]),
      }));
      return this.records.read(tx, id);
    });
  }

  private async lock(tx: Tx, staff: Actor, id: string) {
    return ownedBy(staff, 'pathway', await this.records.lock(tx, id));
  }
}
