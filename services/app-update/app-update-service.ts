import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../storage/readonly-store';

interface AppUpdateState {
  /** `postponed` once the member has chosen to go on with what is on the device. */
  status: 'unneeded' | 'required' | 'postponed';
}

/** Whether the server has refused this version. It is not stored, so every launch asks the server again. */
export class AppUpdateService {
  private readonly state = createStore<AppUpdateState>(() => ({ status: 'unneeded' }));
  readonly store: ReadonlyStore<AppUpdateState> = this.state;

  requireUpdate(): void {
    if (this.store.getState().status === 'unneeded') this.state.setState({ status: 'required' });
  }

  postponeUpdate(): void {
    this.state.setState({ status: 'postponed' });
  }
}
