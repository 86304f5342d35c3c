import type {
  Coordinates,
  OpportunityInput,
  Tag,
  VettedContent,
} from '@yvo/contract';
import {
  DEFAULT_CHECK_IN_RADIUS_M,
  formatCoordinates,
  fromVenueTime,
  moveSchedule,
  nextWeekly,
  opportunityFields,
  pastedCoordinatesField,
  toVenueTime,
  venueTimeField,
  type Fields,
  type VenueSchedule,
} from '@yvo/rules';

type Content = VettedContent['opportunity'];

/** The form differs from the route in two ways: one pasted pin, and times on the venue's clock. */
export type Entered = Omit<OpportunityInput, 'lat' | 'lng'> & {
  pin: Coordinates;
};
export type Draft = Record<Exclude<keyof Entered, 'tags'>, string> & {
  tags: Tag[];
};

const { lat, lng, ...shared } = opportunityFields;
export const enteredFields: Fields<Entered> = {
  ...shared,
  pin: pastedCoordinatesField,
  startAt: venueTimeField,
  endAt: venueTimeField,
};

export const EMPTY_DRAFT: Draft = {
  title: '',
  description: '',
  tags: [],
  address: '',
  pin: '',
  startAt: '',
  endAt: '',
  chipValue: '10',
  serviceHours: '0',
  capacity: '',
  checkInRadiusM: String(DEFAULT_CHECK_IN_RADIUS_M),
};

export const draftOf = (content: Content): Draft => ({
  title: content.title,
  description: content.description,
  tags: content.tags,
  address: content.address,
  pin: formatCoordinates(content),
  startAt: toVenueTime(content.startAt, content.timeZone),
  endAt: toVenueTime(content.endAt, content.timeZone),
  chipValue: String(content.chipValue),
  serviceHours: String(content.serviceHours),
  capacity: String(content.capacity ?? ''),
  checkInRadiusM: String(content.checkInRadiusM),
});

export function weeklyCopyOf(content: Content, now: number): Draft {
  const draft = draftOf(content);
  return { ...draft, ...nextWeekly(draft, toVenueTime(now, content.timeZone)) };
}

const isComplete = (time: string) => 'value' in venueTimeField.read(time);

/** Moving the start keeps the length. */
export function withStart(
  kept: VenueSchedule,
  startAt: string,
): Partial<VenueSchedule> {
  return [kept.startAt, kept.endAt, startAt].every(isComplete)
    ? moveSchedule(kept, startAt)
    : { startAt };
}

/** What the form rounds but staff did not touch stays as `before` had it, so that members hear of no false move. */
export function inputOf(
  { pin, ...entered }: Entered,
  timeZone: string,
  before?: Content,
): OpportunityInput {
  const instant = (key: 'startAt' | 'endAt') =>
    before && toVenueTime(before[key], timeZone) === entered[key]
      ? before[key]
      : fromVenueTime(entered[key], timeZone);
  const place =
    before && formatCoordinates(before) === formatCoordinates(pin)
      ? before
      : pin;
  return {
    ...entered,
    lat: place.lat,
    lng: place.lng,
    startAt: instant('startAt'),
    endAt: instant('endAt'),
  };
}
