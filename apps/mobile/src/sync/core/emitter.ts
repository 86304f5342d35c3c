export function createEmitter<Events>() {
  const handlers: {
    [Event in keyof Events]?: Set<(payload: Events[Event]) => void>;
  } = {};

  return {
    on<Event extends keyof Events>(
      event: Event,
      handler: (payload: Events[Event]) => void,
    ) {
      const set = (handlers[event] ??= new Set());
      set.add(handler);
      return () => void set.delete(handler);
    },

    emit<Event extends keyof Events>(event: Event, payload: Events[Event]) {
      handlers[event]?.forEach((handler) => handler(payload));
    },
  };
}
