import type { Watch } from './ports';

/** Names each key that another tab writes or removes. */
export const watchOtherTabs: Watch<string> = (onChange) => {
  const report = ({ key }: StorageEvent) => onChange(key ?? '');
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
};
