export interface NetworkState {
  /** True does not guarantee that a request succeeds. */
  isOnline: boolean;
  isMetered: boolean;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe: (listener: (state: NetworkState) => void) => () => void;
}
