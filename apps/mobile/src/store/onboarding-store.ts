import { createUiStore } from './create-ui-store';

/** Outlives the screen, which unmounts when the app locks after the PIN step. */
export const useOnboardingStore = createUiStore({ stepIndex: 0 });

export function selectOnboardingStep(stepIndex: number): void {
  useOnboardingStore.setState({ stepIndex });
}
