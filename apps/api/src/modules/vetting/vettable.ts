import type { Change, Owned, VettedContent, VettedKind } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Queries, Tx } from '../../database/database';

export interface Subject<Kind extends VettedKind> {
  id: string;
  partnerId: string;
  version: number;
  /** Whether it was ever approved. From then on its own rows hold approved content only. */
  live: boolean;
  content: VettedContent[Kind];
}

export interface Standing {
  version?: number;
  status?: 'pending' | 'rejected';
  rejectReason?: string | null;
}

/** What `VettingService` needs to know of one kind of record. */
export interface Vettable<Kind extends VettedKind> {
  readonly kind: Kind;
  /** The console's screen for it. */
  link(id: string): string;
  read(queries: Queries, id: string): Promise<Owned<Kind>>;
  lock(tx: Tx, id: string): Promise<Subject<Kind> | undefined>;
  store(tx: Tx, id: string, content: VettedContent[Kind]): Promise<void>;
  mark(tx: Tx, id: string, standing: Standing): Promise<void>;
  /** After approved content is stored: shows it to members. `before` is how it stood until now. */
  publish(
    tx: Tx,
    before: Subject<Kind>,
    content: VettedContent[Kind],
  ): Promise<void>;
  /** When it is too late to approve this content. */
  lapsesAt?(subject: Subject<Kind>, content: VettedContent[Kind]): string;
}

/** Selects the `change` of an `Owned` record. */
export const changeOf = <Kind extends VettedKind>(
  id: AnyPgColumn,
  now: string,
) => sql<Change<VettedContent[Kind]> | null>`(
  select json_build_object('content', s.content, 'rejectReason', s.reject_reason,
    'state', case when s.state = 'waiting' and s.lapses_at <= ${now} then 'lapsed' else s.state end)
  from submissions s where s.subject_id = ${id} and s.approved is not null)`;
