import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** Holds the one visible toast. A new toast replaces it. */
export class ToastService {
  readonly store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

  showToast(toast: Toast): void {
    this.store.setState({ toast });
  }

  showError(message: string): void {
    this.showToast({ message, isError: true });
  }

  dismissToast(): void {
    this.store.setState({ toast: null });
  }
}
