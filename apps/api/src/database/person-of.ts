import type { Person } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

/** Selects all that staff may know of an account, or null once it is deleted or while it has no profile. */
export const personOf = (userId: AnyPgColumn) => sql<Person | null>`(
  select json_build_object('id', person.id, 'handle', person.handle, 'displayName', person.display_name)
  from users person where person.id = ${userId} and person.deleted_at is null and person.handle is not null)`;
