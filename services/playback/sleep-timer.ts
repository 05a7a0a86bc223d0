import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/domain/common/clock';
import { clampNumber } from '@/domain/common/math';

import type { AudioEngine } from './audio-engine';
import type { ReadonlyStore } from '../storage/readonly-store';

const FADE_SEC = 5;
const FULL_VOLUME = 1;

type SleepTimerState =
  { mode: 'off' } | { mode: 'countdown'; durationMinutes: number; remainingSec: number } | { mode: 'endOfChapter' };

/** Counts real playing time on status events, because Android suspends JavaScript timers in the background. */
export class SleepTimer {
  private readonly state = createStore<SleepTimerState>(() => ({ mode: 'off' }));
  readonly store: ReadonlyStore<SleepTimerState> = this.state;

  /** Null while nothing plays. */
  private countedUntilMs: number | null = null;
  private volume = FULL_VOLUME;

  constructor(
    private readonly engine: AudioEngine,
    private readonly clock: Clock,
    private readonly onExpiry: () => void,
  ) {}

  startCountdown(durationMinutes: number): void {
    this.replaceTimer({ mode: 'countdown', durationMinutes, remainingSec: durationMinutes * 60 });
  }

  extendCountdown(extensionMinutes: number): void {
    const timer = this.store.getState();
    if (timer.mode !== 'countdown') return;
    const durationMinutes = timer.durationMinutes + extensionMinutes;
    this.replaceTimer({ ...timer, durationMinutes, remainingSec: timer.remainingSec + extensionMinutes * 60 });
  }

  stopAtEndOfChapter(): void {
    this.replaceTimer({ mode: 'endOfChapter' });
  }

  cancelTimer(): void {
    this.replaceTimer({ mode: 'off' });
  }

  /** `chapterRemainingSec` is real time, at the current rate. */
  handleStatus(isPlaying: boolean, chapterRemainingSec: number): void {
    const nowMs = this.clock.getNowMs();
    const playedSec = Math.max(0, nowMs - (this.countedUntilMs ?? nowMs)) / 1000;
    this.countedUntilMs = isPlaying ? nowMs : null;

    const timer = this.store.getState();
    if (timer.mode === 'endOfChapter') this.applyFade(chapterRemainingSec);
    if (timer.mode !== 'countdown') return;

    const remainingSec = timer.remainingSec - playedSec;
    if (remainingSec <= 0) return this.expireTimer();
    this.state.setState({ ...timer, remainingSec });
    this.applyFade(remainingSec);
  }

  /** The volume is restored after the pause, so that no audio plays at full volume. */
  private expireTimer(): void {
    this.state.setState({ mode: 'off' }, true);
    this.onExpiry();
    this.setVolume(FULL_VOLUME);
  }

  private replaceTimer(timer: SleepTimerState): void {
    this.state.setState(timer, true);
    this.setVolume(FULL_VOLUME);
  }

  private applyFade(remainingSec: number): void {
    this.setVolume(clampNumber(remainingSec / FADE_SEC, 0, FULL_VOLUME));
  }

  private setVolume(volume: number): void {
    if (volume !== this.volume) this.engine.setVolume(volume);
    this.volume = volume;
  }
}
