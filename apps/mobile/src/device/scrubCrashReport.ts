import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

const PRIVATE_TEXT = [
  /\?[^\s"']*=[^\s"']*/, // a URL's query
  /[^\s"'<(]*(@|%40)[^\s"'>)]+/, // an email or a handle
  /-?\d+\.\d{2,}/, // a coordinate
  /[\w-]{24,}/, // a token or a record's id
  /\+?\(?\d[\d ().-]{4,}\d/, // a phone number or a sign-in code
  /\b(?=[A-Z]*\d)[A-Z\d]{6}\b/, // a reward code
];
const PRIVATE = new RegExp(
  PRIVATE_TEXT.map(({ source }) => source).join('|'),
  'g',
);
const LONGEST_TEXT = 500;

const scrubText = (text: string | undefined) =>
  text?.slice(0, LONGEST_TEXT).replace(PRIVATE, '[removed]');

const pathOf = (url: unknown) =>
  scrubText(String(url).replace(/^\w+:\/\/[^/]*|[?#].*$/g, ''));

/** Keeps which routes were called and which screens were opened. Taps and console lines can hold names. */
export function scrubBreadcrumb(crumb: Breadcrumb): Breadcrumb | null {
  const { type, category, timestamp, data = {} } = crumb;
  if (category === 'navigation')
    return { type, category, timestamp, data: { to: pathOf(data.to) } };
  // Only our own routes: the address of a map tile is a position.
  if (type !== 'http' || !String(data.url).includes('/api/v1/')) return null;
  const { method, status_code } = data;
  return {
    type,
    category,
    timestamp,
    data: { method, status_code, url: pathOf(data.url) },
  };
}

/** Builds the report from a list of what may leave, so that a field added by a newer SDK stays behind. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os },
    user: event.user?.id ? { id: event.user.id } : undefined,
    message: scrubText(event.message),
    breadcrumbs: event.breadcrumbs,
    exception: {
      values: event.exception?.values?.map((thrown) => ({
        type: thrown.type,
        value: scrubText(thrown.value),
        mechanism: thrown.mechanism && { ...thrown.mechanism, data: undefined },
        stacktrace: {
          frames: thrown.stacktrace?.frames?.map((frame) => ({
            filename: frame.filename?.replace(/[?#].*$/, ''),
            function: frame.function,
            lineno: frame.lineno,
            colno: frame.colno,
            in_app: frame.in_app,
          })),
        },
      })),
    },
  };
}
