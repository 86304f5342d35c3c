import { Injectable } from '@nestjs/common';
import {
  links,
  type MilestoneContent,
  type OwnPathway,
  type PathwayContent,
} from '@yvo/contract';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Queries, Tx } from '../../../database/database';
import {
  milestones,
  pathways,
  taskCompletions,
  tasks,
} from '../../../database/schema/pathways';
import { PathwayProgress } from '../../pathways/pathway-progress';
import type { Subject } from '../../vetting/vettable';
import { ListingRecords, type TakeDown } from '../listings/listing-records';
import { REMOVED_TITLES } from '../listings/removed';

export type PathwayFacts = Omit<OwnPathway, keyof PathwayContent>;

const milestonesColumn = (withRetired: boolean) => sql<MilestoneContent[]>`(
  select coalesce(json_agg(json_build_object('id', m.id, 'title', m.title, 'chipBonus', m.chip_bonus, 'tasks', (
    select coalesce(json_agg(json_build_object('id', t.id, 'title', t.title, 'kind', t.kind, 'opportunityTag', t.opportunity_tag)
      order by t.retired_at desc, t.position), '[]')
    from tasks t where t.milestone_id = m.id and (${withRetired} or t.retired_at is null)
  )) order by m.retired_at desc, m.position), '[]')
  from milestones m where m.pathway_id = pathways.id and (${withRetired} or m.retired_at is null))`;

@Injectable()
export class PathwayRecords extends ListingRecords<'pathway', PathwayFacts> {
  readonly kind = 'pathway';
  readonly table = pathways;
  readonly link = links.ownPathway;

  constructor(private readonly progress: PathwayProgress) {
    super();
  }

  /** Retired ones too, after those that stand. */
  async everyMilestone(tx: Tx, id: string): Promise<MilestoneContent[]> {
    const [row] = await tx.orm
      .select({ milestones: milestonesColumn(true) })
      .from(pathways)
      .where(eq(pathways.id, id));
    return row?.milestones ?? [];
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

  async publish(tx: Tx, { id }: Subject<'pathway'>): Promise<void> {
    await this.mark(tx, id, { status: 'live' });
    // The edit may have removed a member's last open task.
    tx.afterCommit(() => this.progress.settlePathway(id));
    this.announce(tx);
  }

  /** Its tasks stop counting. Milestones that were reached keep their bonuses. */
  async takeDown(
    tx: Tx,
    { id }: Subject<'pathway'>,
    { reason, partnerName }: TakeDown,
  ): Promise<void> {
    const inPathway = eq(milestones.pathwayId, id);
    await this.close(tx, id, reason);
    await tx.orm
      .update(pathways)
      .set({ title: REMOVED_TITLES.pathway, description: '' })
      .where(eq(pathways.id, id));
    await tx.orm
      .update(milestones)
      .set({ title: REMOVED_TITLES.milestone })
      .where(inPathway);
    // With the ids at hand, PostgreSQL sees how few completions are theirs.
    const own = await tx.orm
      .select({ id: tasks.id })
      .from(tasks)
      .innerJoin(milestones, eq(milestones.id, tasks.milestoneId))
      .where(inPathway);
    const started = await tx.orm
      .selectDistinct({ userId: taskCompletions.userId })
      .from(taskCompletions)
      .where(
        inArray(
          taskCompletions.taskId,
          own.map((task) => task.id),
        ),
      );
    await this.notifier.send(
      tx,
      started.map(({ userId }) => userId),
      {
        type: 'notice',
        title: 'A pathway was removed',
        body: `A moderator removed one from ${partnerName}. Please don't do its tasks. You keep the chips you earned.`,
        target: links.pathways,
      },
    );
    this.announce(tx);
  }

  protected select(queries: Queries) {
    const { title, description, status } = pathways;
    return queries.orm
      .select({
        facts: { ...this.factColumns(), status },
        live: sql<boolean>`${status} in ('live', 'cancelled')`,
        content: { title, description, milestones: milestonesColumn(false) },
        withheld: this.withheldColumn(),
      })
      .from(pathways);
  }

  private announce(tx: Tx): void {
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
