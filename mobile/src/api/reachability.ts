import { createStore } from 'zustand';

/** `isReachable` is false from a request that the server didn't answer until its next response. */
export const reachability = createStore(() => ({ isReachable: true }));

export function setReachable(isReachable: boolean) {
  if (isReachable !== reachability.getState().isReachable) reachability.setState({ isReachable });
}
