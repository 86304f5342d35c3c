import type { Place } from '@yvo/contract';
import { readFile } from 'node:fs/promises';
import {
  keyOf,
  TOWN_LIST_FILE,
  wordsOf,
  type Region,
  type TownList,
} from './town-list';

// A name typed in full beats a longer one, unless that place is this many times larger.
const WHOLE_NAME_WEIGHT = 30;

/** Searches the world's towns of 1,000 people or more, from GeoNames. */
export class Gazetteer {
  private static loading?: Promise<Gazetteer>;

  static load(): Promise<Gazetteer> {
    return (this.loading ??= readFile(TOWN_LIST_FILE, 'utf8').then(
      (text) => new Gazetteer(JSON.parse(text)),
    ));
  }

  private constructor(private readonly towns: TownList) {}

  /** Reads the query as the start of a name, then any words of its region or country. Larger places come first. */
  search(query: string, limit: number): Place[] {
    const words = wordsOf(query);
    const scores = new Map<number, number>();
    for (let nameLength = words.length; nameLength > 0; nameLength--) {
      const name = keyOf(words.slice(0, nameLength).join(' '));
      const regionWords = words.slice(nameLength);
      const first = this.countWhile((key) => key < name);
      const firstLonger = this.countWhile((key) => key <= name);
      const end = this.countWhile((key) => key < name || key.startsWith(name));
      for (let town = first; town < end; town++) {
        const known = this.regionOf(town)?.words;
        const inRegion = regionWords.every((typed) =>
          known?.some((word) => word.startsWith(typed)),
        );
        if (!inRegion || scores.has(town)) continue;
        const weight = town < firstLonger ? WHOLE_NAME_WEIGHT : 1;
        scores.set(town, ((this.towns.populations[town] ?? 0) + 1) * weight);
      }
    }
    return [...scores]
      .sort(([, a], [, b]) => b - a)
      .slice(0, limit)
      .map(([town]) => this.place(town));
  }

  /** How many towns, from the first, have a key that passes. */
  private countWhile(passes: (key: string) => boolean): number {
    const { names } = this.towns;
    let [low, high] = [0, names.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (passes(keyOf(names[middle] ?? ''))) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private regionOf(town: number): Region | undefined {
    return this.towns.regions[this.towns.regionNumbers[town] ?? 0];
  }

  private place(town: number): Place {
    const { names, lats, lngs } = this.towns;
    const [name = '', lat = 0, lng = 0] = [names[town], lats[town], lngs[town]];
    const { region = '', country = '' } = this.regionOf(town) ?? {};
    return { name, region, country, lat, lng };
  }
}
