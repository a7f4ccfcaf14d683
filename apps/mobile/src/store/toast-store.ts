import { createUiStore } from './create-ui-store';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = createUiStore<{ toast?: Toast }>({});

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: undefined });
}
