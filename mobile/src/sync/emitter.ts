export function createEmitter<Payload = void>() {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit: (payload: Payload) => listeners.forEach((listener) => listener(payload)),
    subscribe: (listener: (payload: Payload) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const combineUnsubscribers = (unsubscribers: (() => void)[]) => () =>
  unsubscribers.forEach((unsubscribe) => unsubscribe());
