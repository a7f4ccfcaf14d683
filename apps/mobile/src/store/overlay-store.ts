import { create } from 'zustand';

/** Ids of the mounted sheets and dialogs, topmost last. */
export const useOverlayStore = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Returns the function that unregisters `id`. */
export function registerOverlay(id: string): () => void {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, id] }));
  return () =>
    useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: overlayIds.filter((other) => other !== id) }));
}
