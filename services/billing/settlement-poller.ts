import type { DeviceStatusStore } from '../device/device-status';

const FAST_INTERVAL_MS = 3000;
const FAST_PHASE_DURATION_MS = 60_000;
const SLOW_INTERVAL_MS = 10_000;

interface PollerCallbacks {
  hasUnsettledOrders(): boolean;
  pollServer(): void;
  onFastPhaseEnd(): void;
}

/** Polls every 3 s for 60 s, and then every 10 s while the app is open and online, until nothing is unsettled. */
export class SettlementPoller {
  private intervalTimer?: ReturnType<typeof setInterval>;
  private phaseTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly deviceStatus: DeviceStatusStore,
    private readonly callbacks: PollerCallbacks,
  ) {}

  isPolling(): boolean {
    return this.intervalTimer !== undefined;
  }

  /** Starts again from the fast phase. */
  startPolling(): void {
    this.stopPolling();
    this.phaseTimer = setTimeout(() => this.startSlowPhase(), FAST_PHASE_DURATION_MS);
    this.intervalTimer = setInterval(() => this.pollOnce(), FAST_INTERVAL_MS);
    this.pollOnce();
  }

  stopPolling(): void {
    clearInterval(this.intervalTimer);
    clearTimeout(this.phaseTimer);
    this.intervalTimer = undefined;
  }

  private startSlowPhase(): void {
    clearInterval(this.intervalTimer);
    this.intervalTimer = setInterval(() => {
      const { isForeground, isOnline } = this.deviceStatus.getState();
      if (isForeground && isOnline) this.pollOnce();
    }, SLOW_INTERVAL_MS);
    this.callbacks.onFastPhaseEnd();
  }

  private pollOnce(): void {
    if (this.callbacks.hasUnsettledOrders()) this.callbacks.pollServer();
    else this.stopPolling();
  }
}
