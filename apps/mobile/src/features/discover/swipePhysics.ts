import type { SwipeDirection } from '@yvo/contract';

const COMMIT_SHARE_OF_WIDTH = 0.3;
const LONGEST_COMMIT = 140;
const FLICK_SPEED = 650;
const SHORTEST_FLICK = 24;
const TILT_AT_FULL_WIDTH = 20;

export interface Size {
  width: number;
  height: number;
}

export interface Drag {
  translationX: number;
  velocityX: number;
  velocityY: number;
}

export function commitDistance(width: number) {
  'worklet';
  return Math.min(width * COMMIT_SHARE_OF_WIDTH, LONGEST_COMMIT);
}

export function sideOf(direction: SwipeDirection) {
  'worklet';
  return direction === 'interest' ? 1 : -1;
}

/** Distance or a flick commits. A flick back towards the middle is a change of mind. */
export function verdictOn(
  { translationX, velocityX, velocityY }: Drag,
  width: number,
): SwipeDirection | null {
  'worklet';
  const distance = Math.abs(translationX);
  const outwardSpeed = velocityX * Math.sign(translationX);
  const flicked =
    outwardSpeed >= FLICK_SPEED &&
    outwardSpeed > Math.abs(velocityY) / 2 &&
    distance >= SHORTEST_FLICK;
  const carried =
    distance >= commitDistance(width) && outwardSpeed > -FLICK_SPEED;
  if (!flicked && !carried) return null;
  return translationX > 0 ? 'interest' : 'pass';
}

/** Degrees. Like a real card, the end that is held leads, so `grabY` (from the centre) sets the sign. */
export function tiltAt(x: number, grabY: number, { width, height }: Size) {
  'worklet';
  const lever = 0.6 + (0.8 * Math.abs(grabY)) / height;
  return (x / width) * TILT_AT_FULL_WIDTH * (grabY > 0 ? -lever : lever);
}
