import type { Answered } from './pusher';

type Listener = (refused: Answered) => void;

/** Holds rejected items until someone listens: the first sync can end before the first screen is up. */
export function createRefusals() {
  const untold: Answered[] = [];
  let listener: Listener | undefined;

  return {
    tell(refused: Answered) {
      if (listener) listener(refused);
      else untold.push(refused);
    },
    listen(next: Listener) {
      listener = next;
      for (const refused of untold.splice(0)) next(refused);
      return () => {
        if (listener === next) listener = undefined;
      };
    },
    forget: () => void untold.splice(0),
  };
}
