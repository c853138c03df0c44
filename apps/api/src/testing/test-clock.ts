import { Clock } from '../core/clock';

/** Runs at the real pace from wherever it was last set. */
export class TestClock extends Clock {
  private offsetMs = 0;

  override nowMs(): number {
    return super.nowMs() + this.offsetMs;
  }

  set(instant: string | number): void {
    this.offsetMs = new Date(instant).getTime() - super.nowMs();
  }

  advance(ms: number): void {
    this.offsetMs += ms;
  }
}
