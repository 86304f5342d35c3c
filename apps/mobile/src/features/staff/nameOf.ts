import type { Person } from '@yvo/contract';

export const nameOf = (
  person: Omit<Person, 'id'> | null,
  unnamed = 'A deleted account',
) => (person ? `${person.displayName} (@${person.handle})` : unnamed);
