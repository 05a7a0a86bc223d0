import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../storage/readonly-store';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** Holds the one visible toast. A new toast replaces it. */
export class ToastService {
  private readonly state = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  readonly store: ReadonlyStore<{ toast: Toast | null }> = this.state;

  showToast(toast: Toast): void {
    this.state.setState({ toast });
  }

  showError(message: string): void {
    this.showToast({ message, isError: true });
  }

  dismissToast(): void {
    this.state.setState({ toast: null });
  }
}
