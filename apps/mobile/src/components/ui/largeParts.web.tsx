// Expo puts whatever two routes share into the first screen's download, unless it is imported like this.
import { useEffect, useState, type ComponentType } from 'react';

/** Like `lazy`, without the 300 ms for which React holds back content that has suspended. */
function onFirstUse<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
) {
  let loaded: { Part?: ComponentType<Props>; failure?: unknown } = {};
  const remember = (Part: ComponentType<Props>) => (loaded = { Part });
  return function Deferred(props: Props) {
    const [{ Part, failure }, setState] = useState(() => loaded);
    useEffect(() => {
      if (Part) return;
      load()
        .then(remember)
        .then(setState, (thrown: unknown) => setState({ failure: thrown }));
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
