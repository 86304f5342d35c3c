import { sql, type SQL } from 'drizzle-orm';
import { statement, type Placeholders } from './statement';

const SQL_TYPES = {
  id: 'uuid',
  ids: 'uuid[]',
  userId: 'uuid',
  now: 'timestamptz',
  since: 'timestamptz',
  by: 'timestamptz',
  from: 'timestamptz',
  to: 'timestamptz',
  cells: 'int[]',
  lat: 'float8',
  lng: 'float8',
  reach: 'float8',
  interestBits: 'int',
  filterBits: 'int',
  serviceOnly: 'boolean',
  patterns: 'text[]',
  fromWeek: 'int',
  cursorRank: 'int',
  cursorAt: 'timestamptz',
  cursorId: 'uuid',
  limit: 'int',
};

/**
 * A statement whose parameters are hidden from the planner. It would otherwise find each call
 * a little cheaper with a plan of its own, and planning these costs as much as running them.
 */
export const plannedOnce = <
  Params extends Partial<Record<keyof typeof SQL_TYPES, unknown>>,
  Row,
>(
  build: (params: Placeholders<Params>) => SQL,
) =>
  statement<Params, Row>((params) =>
    build(
      new Proxy(params, {
        get(target, key: keyof typeof SQL_TYPES) {
          const type = sql.raw(SQL_TYPES[key]);
          return sql`(select ${target[key]}::${type})::${type}`;
        },
      }),
    ),
  );
