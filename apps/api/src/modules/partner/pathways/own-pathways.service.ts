import { Injectable } from '@nestjs/common';
import type { OwnPathway, PathwayInput } from '@yvo/contract';
import type { Tx } from '../../../database/database';
import { pathways } from '../../../database/schema/pathways';
import type { Actor } from '../actor';
import {
  OwnListingsService,
  type NewRow,
} from '../listings/own-listings.service';
import { keepIds } from './keep-ids';
import { PathwayRecords, type PathwayFacts } from './pathway-records';

@Injectable()
export class OwnPathwaysService extends OwnListingsService<
  'pathway',
  PathwayFacts,
  PathwayInput
> {
  constructor(protected readonly records: PathwayRecords) {
    super();
  }

  edit(
    staff: Actor,
    id: string,
    input: Partial<PathwayInput>,
  ): Promise<OwnPathway> {
    return this.change(staff, id, async (tx, pathway) => {
      const stored = await this.records.everyMilestone(tx, id);
      await this.submissions.edit(tx, this.records, pathway, (latest) => ({
        title: input.title ?? latest.title,
        description: input.description ?? latest.description,
        milestones: keepIds(input.milestones ?? latest.milestones, [
          ...stored,
          ...latest.milestones,
        ]),
      }));
    });
  }

  protected async insert(
    tx: Tx,
    row: NewRow,
    { title, description, milestones }: PathwayInput,
  ): Promise<void> {
    await tx.orm.insert(pathways).values({ ...row, title, description });
    await this.records.store(tx, row.id, {
      title,
      description,
      milestones: keepIds(milestones, []),
    });
  }
}
