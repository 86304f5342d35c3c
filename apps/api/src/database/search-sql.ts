import type { Coordinates } from '@yvo/contract';
import { EARTH_RADIUS_M, PLAIN_LETTERS, type Area } from '@yvo/rules';
import { sql, type SQL } from 'drizzle-orm';

const CELLS_PER_DEGREE = 2;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
// Keeps rounding from losing a venue that lies on a cell's very edge.
const MARGIN_DEGREES = 1e-6;

const constant = (value: number) => sql.raw(String(value));
const degrees = (radians: number) => (radians * 180) / Math.PI;

/** The square of the map that holds a point. Longitudes 180 and -180 share one. */
export const cellOf = (lat: SQL, lng: SQL) =>
  sql`floor((${lat} + 90) * ${constant(CELLS_PER_DEGREE)})::int * ${constant(CELLS_PER_ROW)} + floor((${lng} + 180) * ${constant(CELLS_PER_DEGREE)})::int % ${constant(CELLS_PER_ROW)}`;

/** Every `cellOf` that an area can touch, across the date line and over the poles. */
export function cellsOf({ lat, lng, radiusM }: Area): number[] {
  const angle = radiusM / EARTH_RADIUS_M;
  const latReach = degrees(angle) + MARGIN_DEGREES;
  const lngReach =
    Math.abs(lat) + latReach >= 90
      ? 180
      : degrees(Math.asin(Math.sin(angle) / Math.cos((lat * Math.PI) / 180))) +
        MARGIN_DEGREES;
  const step = (value: number) => Math.floor(value * CELLS_PER_DEGREE);
  const west = step(lng + 180 - lngReach);
  const width = Math.min(step(lng + 180 + lngReach) - west + 1, CELLS_PER_ROW);

  const cells: number[] = [];
  for (
    let row = step(lat + 90 - latReach);
    row <= step(lat + 90 + latReach);
    row++
  )
    for (let column = west; column < west + width; column++)
      cells.push(
        row * CELLS_PER_ROW + ((column + CELLS_PER_ROW) % CELLS_PER_ROW),
      );
  return cells;
}

type Point = Record<keyof Coordinates, SQL>;

/** The inner term of `distanceM`, which grows with the distance and spares each row a root and an arcsine. */
export const haversine = (from: Point, to: Point) => sql`
  (0.5 - cos(radians(${to.lat} - ${from.lat})) / 2
    + cos(radians(${from.lat})) * cos(radians(${to.lat})) * (0.5 - cos(radians(${to.lng} - ${from.lng})) / 2))`;

export const haversineOfMetres = (metres: number) =>
  Math.sin(metres / EARTH_RADIUS_M / 2) ** 2;

// Under the C locale, lower() knows only A to Z.
const CAPITALS =
  'ẞÆŒØŁĐÐÞΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЄІҐ';
const lowered = (text: SQL) =>
  sql`lower(translate(${text}, ${sql.raw(`'${CAPITALS}', '${CAPITALS.toLowerCase()}'`)}))`;

/** `foldText` as far as finding a folded word needs it: separators may stay. */
export const foldedText = (text: SQL) =>
  Object.entries(PLAIN_LETTERS).reduce(
    (folded, [letter, plain]) =>
      sql`replace(${folded}, ${sql.raw(`'${letter}', '${plain}'`)})`,
    sql`regexp_replace(${lowered(sql`normalize(${text}, NFKD)`)}, '[\\u0300-\\u036f''’‘\`.]', '', 'g')`,
  );
