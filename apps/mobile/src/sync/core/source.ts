import type { LiveEvents, Me } from '@yvo/contract';
import type { AxiosInstance } from 'axios';
import type { Stores } from '@/stores/core/createStores';
import type {
  Held,
  MirrorName,
  MirrorRows,
  SourceName,
  SourceRows,
} from '@/stores/core/held';

export type OnLive = <Event extends keyof LiveEvents>(
  event: Event,
  handler: (payload: LiveEvents[Event]) => void,
) => () => void;

export type RowsChange<Row> = (rows: readonly Row[]) => readonly Row[];

/** A mirrored list with its own catch-up route. It shares the worker, the backoff and the storage. */
export interface Source<Name extends SourceName = SourceName> {
  name: Name;

  /**
   * Brings the list up to date: at start, on reconnect, on each poll and on `refresh`.
   * Keep the cursor in `version`, where '' asks for a fresh load, and leave `revs` empty.
   * Return `held` itself when nothing changed.
   */
  catchUp(context: {
    api: AxiosInstance;
    stores: Stores;
    signal: AbortSignal;
    held: Held<SourceRows[Name]> | undefined;
    me: Me;
  }): Promise<Held<SourceRows[Name]>>;

  /** Called once for each device. */
  listen(context: {
    stores: Stores;
    onLive: OnLive;
    /** Changes a list's rows now. It is run again on top of a catch-up that was under way, so it must be repeatable. */
    patch<List extends MirrorName>(
      list: List,
      change: RowsChange<MirrorRows[List]>,
    ): void;
    /** Asks for lists to be brought up to date soon. */
    hint(lists: readonly MirrorName[]): void;
  }): void;
}
