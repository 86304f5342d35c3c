import { LIMITS } from '@yvo/contract';
import type { Field } from '@yvo/rules';
import { Rule } from '../../../common/dto';

// Each item is read by its own kind's rules later, so that a bad one holds up no other.
const itemsField: Field<unknown[]> = {
  schema: {
    type: 'array',
    items: { type: 'object' },
    maxItems: LIMITS.syncItems,
  },
  read: (input) =>
    Array.isArray(input) && input.length <= LIMITS.syncItems
      ? { value: input }
      : { error: `Send a list of at most ${LIMITS.syncItems} items.` },
};

export class SyncDto {
  @Rule(itemsField)
  items!: unknown[];
}
