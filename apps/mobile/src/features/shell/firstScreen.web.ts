import { links } from '@yvo/contract';
import { stores } from '@/stores/instance';
import { routeFiles } from './routeFiles.web';

/** The router would ask for Discover's file only after drawing the tabs, and React would then hold the cards back for 300 ms. */
export async function loadFirstScreen(): Promise<void> {
  if (stores.session.getState().status !== 'signedIn') return;
  if (!['/', links.discover].includes(location.pathname)) return;
  // The router asks again for a file that fails here, and shows the error.
  await Promise.allSettled([
    routeFiles('./index.tsx'),
    routeFiles('./(tabs)/discover.tsx'),
  ]);
}
