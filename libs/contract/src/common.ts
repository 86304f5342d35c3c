export const API_PREFIX = '/api/v1';

/** An ISO 8601 instant in UTC, as `Date.toISOString` writes it. */
export type IsoTime = string;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageQuery {
  cursor?: string;
  limit?: number;
}

export interface ErrorBody {
  code: string;
  /** A sentence that the app can show as it is. */
  message: string;
  requestId: string;
  /** On a 400: what is wrong with each field, by the field's name. */
  fields?: Record<string, string>;
  /** On `insufficient_balance`: how many more chips are needed. */
  shortfall?: number;
}
