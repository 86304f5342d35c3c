import type { Opportunity, SwipeState } from '@yvo/contract';
import type { RowsChange } from './source';

/** Writes the server's word on swipes into the rows. Of several for one opportunity, the last counts. */
export function applySwipes(
  states: readonly SwipeState[],
): RowsChange<Opportunity> {
  const byId = new Map(states.map((state) => [state.opportunityId, state]));
  return (rows) =>
    rows.map((row) => {
      const { mySwipe, interestCount } = byId.get(row.id) ?? row;
      return mySwipe === row.mySwipe && interestCount === row.interestCount
        ? row
        : { ...row, mySwipe, interestCount };
    });
}
