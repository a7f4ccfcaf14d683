import { createUiStore } from './create-ui-store';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** `toastHeight` is the measured height of the latest toast, for controls that move out of its way. */
export const useToastStore = createUiStore<{ toast?: Toast; toastHeight: number }>({ toastHeight: 0 });

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: undefined });
}
