import type { Person } from '@yvo/contract';

export const nameOf = (person: Person | null, unnamed = 'A deleted account') =>
  person ? `${person.displayName} (@${person.handle})` : unnamed;
