export class FakeClock {
  constructor(public nowMs = Date.parse('2027-03-01T12:00:00Z')) {}

  getNowMs() {
    return this.nowMs;
  }

  advanceTime(durationMs: number) {
    this.nowMs += durationMs;
  }
}
