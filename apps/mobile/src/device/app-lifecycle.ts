import { AppState } from 'react-native';

/** `inactive`: visible but not receiving input, as in the iOS app switcher or behind a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}

export const nativeAppLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(state === 'active' || state === 'background' ? state : 'inactive');
    });
    return () => subscription.remove();
  },
};
