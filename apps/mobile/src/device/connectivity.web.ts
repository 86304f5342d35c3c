import type { Watch } from './ports';

/** In Chromium NetInfo listens to `navigator.connection` alone, and so misses these two events. */
export const watchConnectivity: Watch<boolean> = (onChange) => {
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
};
