import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resetCallbacks: (() => void)[] = [];

/** Creates a zustand store that `resetUiStores` returns to `initialState`. */
export function createUiStore<State extends object>(initialState: State): UseBoundStore<StoreApi<State>> {
  const useStore = create<State>(() => initialState);
  resetCallbacks.push(() => useStore.setState(initialState, true));
  return useStore;
}

/** Drops every draft, filter and toast. They can refer to records that an import or a wipe has removed. */
export function resetUiStores(): void {
  resetCallbacks.forEach((resetStore) => resetStore());
}
