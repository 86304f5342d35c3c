import { hash } from 'node:crypto';

/** Repeatable choices. Each actor has dice of its own, so that timing does not change what it chooses to do. */
export function dice(seed: string) {
  let throws = 0;
  const fraction = () =>
    hash('sha1', `${seed}/${throws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  return {
    fraction,
    chance: (share: number) => fraction() < share,
    pick<Item>(items: readonly Item[]): Item {
      const item = items[Math.floor(fraction() * items.length)];
      if (item === undefined) throw new Error('Nothing to pick from');
      return item;
    },
    shuffle: <Item>(items: readonly Item[]) =>
      items
        .map((item) => ({ item, place: fraction() }))
        .sort((one, other) => one.place - other.place)
        .map(({ item }) => item),
  };
}

export type Dice = ReturnType<typeof dice>;
