import { useEffect, useId } from 'react';
import { createStore, useStore } from 'zustand';

/** Creates a hook that returns true in the most recently mounted component that calls it. */
export function createMountStack() {
  const store = createStore(() => ({ ids: [] as string[] }));

  return function useIsTopOfStack() {
    const id = useId();
    useEffect(() => {
      store.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => store.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id]);
    return useStore(store, ({ ids }) => ids.at(-1) === id);
  };
}
