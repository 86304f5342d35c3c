import { Injectable } from '@nestjs/common';
import {
  links,
  type MilestoneContent,
  type OwnPathway,
  type PathwayContent,
} from '@yvo/contract';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { notFound } from '../../../common/api-error';
import { Clock } from '../../../common/clock';
import type { Queries, Tx } from '../../../database/database';
import { milestones, pathways, tasks } from '../../../database/schema/pathways';
import { PathwayProgress } from '../../pathways/pathway-progress';
import { LiveUpdates } from '../../realtime/live-updates';
import {
  changeOf,
  type Standing,
  type Subject,
  type Vettable,
} from '../../vetting/vettable';

const milestonesColumn = (withRetired: boolean) => sql<MilestoneContent[]>`(
  select coalesce(json_agg(json_build_object('id', m.id, 'title', m.title, 'chipBonus', m.chip_bonus, 'tasks', (
    select coalesce(json_agg(json_build_object('id', t.id, 'title', t.title, 'kind', t.kind, 'opportunityTag', t.opportunity_tag)
      order by t.retired_at desc, t.position), '[]')
    from tasks t where t.milestone_id = m.id and (${withRetired} or t.retired_at is null)
  )) order by m.retired_at desc, m.position), '[]')
  from milestones m where m.pathway_id = pathways.id and (${withRetired} or m.retired_at is null))`;

const contentColumns = {
  title: pathways.title,
  description: pathways.description,
  milestones: milestonesColumn(false),
};

const standingColumns = {
  id: pathways.id,
  partnerId: pathways.partnerId,
  version: pathways.version,
  status: pathways.status,
};

@Injectable()
export class PathwayRecords implements Vettable<'pathway'> {
  readonly kind = 'pathway';
  readonly link = links.ownPathway;

  constructor(
    private readonly clock: Clock,
    private readonly progress: PathwayProgress,
    private readonly live: LiveUpdates,
  ) {}

  select(queries: Queries) {
    return queries.orm
      .select({
        ...contentColumns,
        ...standingColumns,
        rejectReason: pathways.rejectReason,
        createdAt: pathways.createdAt,
        change: changeOf<'pathway'>(pathways.id, this.clock.iso()),
      })
      .from(pathways);
  }

  async read(queries: Queries, id: string): Promise<OwnPathway> {
    const [row] = await this.select(queries).where(eq(pathways.id, id));
    if (!row) throw notFound(this.kind);
    return row;
  }

  /** Retired ones too, after those that stand. */
  async everyMilestone(tx: Tx, id: string): Promise<MilestoneContent[]> {
    const [row] = await tx.orm
      .select({ milestones: milestonesColumn(true) })
      .from(pathways)
      .where(eq(pathways.id, id));
    return row?.milestones ?? [];
  }

  async lock(tx: Tx, id: string): Promise<Subject<'pathway'> | undefined> {
    const [row] = await tx.orm
      .select(standingColumns)
      .from(pathways)
      .where(eq(pathways.id, id))
      .for('no key update');
    if (!row) return undefined;
    // A statement that had to wait for the lock still sees the other tables as they were before it waited.
    const { title, description, milestones } = await this.read(tx, id);
    return {
      ...row,
      live: row.status === 'live',
      content: { title, description, milestones },
    };
  }

  async store(
    tx: Tx,
    id: string,
    { milestones: steps, ...words }: PathwayContent,
  ): Promise<void> {
    await tx.orm.update(pathways).set(words).where(eq(pathways.id, id));
    await this.retireAll(tx, id);
    const revived = {
      title: sql`excluded.title`,
      position: sql`excluded.position`,
      retiredAt: null,
    };
    await tx.orm
      .insert(milestones)
      .values(
        steps.map((step, index) => ({
          ...step,
          pathwayId: id,
          position: index + 1,
        })),
      )
      .onConflictDoUpdate({
        target: milestones.id,
        set: { ...revived, chipBonus: sql`excluded.chip_bonus` },
      });
    await tx.orm
      .insert(tasks)
      .values(
        steps.flatMap((step) =>
          step.tasks.map((task, index) => ({
            ...task,
            milestoneId: step.id,
            position: index + 1,
          })),
        ),
      )
      .onConflictDoUpdate({ target: tasks.id, set: revived });
  }

  async mark(
    tx: Tx,
    id: string,
    standing: Standing | { status: 'live' },
  ): Promise<void> {
    await tx.orm.update(pathways).set(standing).where(eq(pathways.id, id));
  }

  async publish(tx: Tx, { id }: Subject<'pathway'>): Promise<void> {
    await this.mark(tx, id, { status: 'live' });
    // The edit may have removed a member's last open task.
    tx.afterCommit(() => this.progress.settlePathway(id));
    tx.afterCommit(() =>
      this.live.sendToAll('changed', { collections: ['pathways'] }),
    );
  }

  private async retireAll(tx: Tx, id: string): Promise<void> {
    const retiredAt = this.clock.iso();
    const retired = await tx.orm
      .update(milestones)
      .set({ retiredAt })
      .where(and(eq(milestones.pathwayId, id), isNull(milestones.retiredAt)))
      .returning({ id: milestones.id });
    await tx.orm
      .update(tasks)
      .set({ retiredAt })
      .where(
        and(
          inArray(
            tasks.milestoneId,
            retired.map((row) => row.id),
          ),
          isNull(tasks.retiredAt),
        ),
      );
  }
}
