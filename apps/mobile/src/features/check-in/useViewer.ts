import { useMe } from '@/stores/mirror';
import type { Viewer } from './nearby';
import { useCheckedInIds } from './usePendingCheckIns';

export function useViewer(): Viewer {
  return {
    partnerId: useMe()?.partnerId ?? null,
    checkedInIds: useCheckedInIds(),
  };
}
