// Expo puts whatever two routes share into the first screen's download, unless it is imported like this.
import { useEffect, useState, type ComponentType } from 'react';

export const partsToLoadAhead: (() => Promise<unknown>)[] = [];

/** Like `lazy`, without the 300 ms for which React holds back content that has suspended. */
function onFirstUse<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
) {
  let loaded: { Part?: ComponentType<Props>; failure?: unknown } = {};
  const remember = (Part: ComponentType<Props>) => (loaded = { Part });
  const fetchPart = () => load().then(remember);
  partsToLoadAhead.push(fetchPart);
  return function Deferred(props: Props) {
    const [{ Part, failure }, setState] = useState(() => loaded);
    useEffect(() => {
      if (Part) return;
      fetchPart().then(setState, (thrown: unknown) =>
        setState({ failure: thrown }),
      );
    }, [Part]);
    if (failure) throw failure;
    return Part ? <Part {...props} /> : null;
  };
}

export const FlashList = onFirstUse(() =>
  import('@shopify/flash-list').then((library) => library.FlashList),
);

export const SheetPanel = onFirstUse(() =>
  import('./SheetPanel').then((module) => module.SheetPanel),
);
