import type { Coordinates } from '@yvo/contract';

export const MAP_STYLE = 'mapbox/dark-v11';
export const MAP_ZOOM = 14;
export const MAP_HEIGHT = 170;

export interface VenueMapProps {
  token: string;
  at: Coordinates;
  /** The map cannot be drawn, and its place should be given up. */
  onFail: () => void;
}
