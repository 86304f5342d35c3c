import type { DiscoverFilter } from '@yvo/contract';
import { MINUTE_MS } from '@yvo/rules';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { toast } from '@/components/ui/toast';
import { useRoughPosition } from '@/device/location';
import { failureMessage } from '@/lib/failure';
import { now } from '@/stores/clock';
import { readSaved, save, useSaved } from '@/stores/saved';
import { FILTERS, toDiscoverFilter, type Filters } from './filters';

function everyMinute(onTick: () => void) {
  const timer = setInterval(onTick, MINUTE_MS);
  return () => clearInterval(timer);
}

const readToday = () => startOfDay(now()).getTime();

export function useFilter(): DiscoverFilter {
  const today = useSyncExternalStore(everyMinute, readToday);
  return toDiscoverFilter(useSaved(FILTERS), today, useRoughPosition());
}

export const changeFilters = (change: Partial<Filters>) =>
  save(FILTERS, { ...readSaved(FILTERS), ...change }).catch(
    (failure: unknown) => toast.error(failureMessage(failure)),
  );

export const clearFilters = () => changeFilters(FILTERS.initial);
