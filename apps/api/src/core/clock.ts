/** The server's one source of time, so that tests can cross a midnight. */
export class Clock {
  nowMs(): number {
    return Date.now();
  }
}
