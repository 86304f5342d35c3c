import type { Coordinates } from '@yvo/contract';
import type { Field, Reading } from './fields';

const LONGEST_PASTE = 2000;
// Below this a map shows a whole district, and its centre is nobody's door.
const STREET_ZOOM = 16;

const UNREADABLE =
  'Paste coordinates, such as 41.8827, -87.6233, or a map link with a pin.';
const NO_PIN =
  "That link doesn't hold a pin. Drop a pin on the venue in your map app and copy its coordinates.";

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
const link = (pattern: string) =>
  new RegExp(pattern.replaceAll('%', DECIMAL), 'i');

/** Google's place, OpenStreetMap's marker, Apple's and Google's parameters, Google's search path, and `geo:`. */
const PIN_LINKS = [
  link('^(?!.*/maps/dir/).*!3d%!4d%'),
  link('[?&]mlat=%&mlon=%'),
  link(
    '[?&](?:coordinate|q|query|daddr|destination)=(?:loc:)?%,[ +]*%(?:$|[^\\d.])',
  ),
  // To Google, `ll` is only the middle of the map.
  link('^https?://maps\\.apple\\.com/.*[?&]ll=%,[ +]*%'),
  link('/maps/(?:place|search)/%,[ +]*%'),
  link('^geo:(?![0.]+,[0.]+(?:$|[^\\d.]))%,%'),
];
// Only a bare map. Beside a place's panel its middle is some 200 m off, and under a route it is half-way along.
const GOOGLE_VIEW = link('/maps/@%,%,%z');
const OSM_VIEW = link('^(?!.*/directions).*#map=%/%/%');

function fromLink(address: string): number[] | null {
  const text = address.replace(/%(2C|2F|20|21|3A|3D)/gi, decodeURIComponent);
  const numbers = (pattern: RegExp) => pattern.exec(text)?.slice(1).map(Number);
  const pin = PIN_LINKS.map(numbers).find(Boolean);
  if (pin) return pin;
  const [osmZoom = 0, ...osmCentre] = numbers(OSM_VIEW) ?? [];
  if (osmZoom >= STREET_ZOOM) return osmCentre;
  const googleView = numbers(GOOGLE_VIEW) ?? [];
  return (googleView[2] ?? 0) >= STREET_ZOOM ? googleView : null;
}

const PART = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = `([+-])?${PART}(?: ?°(?: ?${PART}(?: ?'(?: ?${PART}(?: ?")?)?)?)?)?`;
const BETWEEN = '(?: ?[,;/] ?| )';
/** Each matches a letter, sign, degrees, minutes, seconds and letter, twice. */
const PAIRS = [
  `()${ANGLE} ?([NSEW])${BETWEEN}?()${ANGLE} ?([NSEW])`,
  `([NSEW]) ?${ANGLE}()${BETWEEN}?([NSEW]) ?${ANGLE}()`,
  `()${ANGLE}()${BETWEEN}()${ANGLE}()`,
].map((pattern) => new RegExp(`^${pattern}$`));

function angleOf([before, sign, ...rest]: (string | undefined)[]) {
  const letter = before || rest[3];
  const [degrees = 0, minutes = 0, seconds = 0] = rest
    .slice(0, 3)
    .map((part) => Number(part?.replace(',', '.') ?? 0));
  const size =
    minutes < 60 && seconds <= 60
      ? degrees + minutes / 60 + seconds / 3600
      : NaN;
  const negative = sign === '-' || letter === 'S' || letter === 'W';
  const axis = letter && ('NS'.includes(letter) ? 'lat' : 'lng');
  return { axis, value: negative ? -size : size };
}

function fromText(pasted: string): number[] | null {
  const text = pasted
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[()[\]\s\u200e\u200f\u202a-\u202e\u2066-\u2069]+/g, ' ')
    .trim();
  const groups = PAIRS.map((pair) => pair.exec(text)).find(Boolean);
  if (!groups) return null;
  const first = angleOf(groups.slice(1, 7));
  const second = angleOf(groups.slice(7));
  if (first.axis && first.axis === second.axis) return null;
  // "41,8827" is half a pair with a decimal comma, and two whole degrees are never a venue.
  if (Number.isInteger(first.value) && !/\.|[,;/ ].*[,;/ ]/.test(text))
    return null;
  return first.axis === 'lng'
    ? [second.value, first.value]
    : [first.value, second.value];
}

const toSixPlaces = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

function read(input: unknown): Reading<Coordinates> {
  if (typeof input !== 'string' || input.length > LONGEST_PASTE)
    return { error: UNREADABLE };
  const address = /(?:https?:\/\/|geo:)\S.*/i.exec(input)?.[0];
  const pair = address ? fromLink(address) : fromText(input);
  if (!pair) return { error: address ? NO_PIN : UNREADABLE };
  const [lat = NaN, lng = NaN] = pair;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? { value: { lat: toSixPlaces(lat), lng: toSixPlaces(lng) } }
    : { error: 'Those numbers are off the map. Latitude comes first.' };
}

/** A venue's pin, as Google Maps, Apple Maps and OpenStreetMap copy it: decimals, degrees and minutes, or a link. */
export const pastedCoordinatesField: Field<Coordinates> = {
  schema: { type: 'string' },
  read,
};

export const formatCoordinates = ({ lat, lng }: Coordinates) =>
  `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
