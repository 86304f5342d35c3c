import { foldText } from '@yvo/rules';
import { join } from 'node:path';

export const TOWN_LIST_FILE = join(__dirname, '../../dist/towns.json');

export interface Region {
  region: string;
  country: string;
  /** Every word that may follow a town's name to mean this region. */
  words: string[];
}

/** Columns, since an object for each town takes ten times the memory. Towns are in the order of their names' `keyOf`. */
export interface TownList {
  names: string[];
  lats: number[];
  lngs: number[];
  populations: number[];
  /** Places in `regions`. */
  regionNumbers: number[];
  regions: Region[];
}

const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['sankt', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

export const wordsOf = (text: string) =>
  foldText(text).split(' ').filter(Boolean);

export const keyOf = (name: string) =>
  wordsOf(name)
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .join(' ');
