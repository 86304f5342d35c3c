import { sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { AUDIT_CHECKS, type AuditCheckName } from './checks';

const EXAMPLES = 20;

export interface AuditFailure {
  check: AuditCheckName;
  count: number;
  examples: { id: string; detail: string }[];
}

export const AUDIT_CHECK_NAMES = Object.keys(AUDIT_CHECKS) as AuditCheckName[];

/** The checks that fail, so a clean audit is empty. It reads one snapshot and locks nothing, so it can run beside live traffic. */
export function audit(db: Database): Promise<AuditFailure[]> {
  return db.snapshot(async ({ orm }) => {
    const failures: AuditFailure[] = [];
    for (const check of AUDIT_CHECK_NAMES) {
      const rows = await orm.execute<{
        id: string;
        detail: string;
        count: number;
      }>(
        sql`select id, detail, count(*) over () as count from (${AUDIT_CHECKS[check].breaches}) breach order by id limit ${EXAMPLES}`,
      );
      if (rows[0])
        failures.push({
          check,
          count: rows[0].count,
          examples: rows.map(({ id, detail }) => ({ id, detail })),
        });
    }
    return failures;
  });
}

export function describeAudit(failures: AuditFailure[]): string {
  return AUDIT_CHECK_NAMES.flatMap((name) => {
    const { claim } = AUDIT_CHECKS[name];
    const failure = failures.find(({ check }) => check === name);
    if (!failure) return `ok      ${claim}`;
    const { count, examples } = failure;
    return [
      `FAILED  ${claim}`,
      ...examples.map(({ id, detail }) => `        ${id}: ${detail}`),
      ...(count > examples.length
        ? [`        and ${count - examples.length} more`]
        : []),
    ];
  }).join('\n');
}
