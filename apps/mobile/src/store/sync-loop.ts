import { backoffMs } from './backoff';
import { sendableChanges, syncRound, type SyncParts } from './sync-round';

/** Runs one round at a time, again if asked during one, and after a failure for as long as it takes. */
export class SyncLoop {
  private running: Promise<boolean> | undefined;
  private isWanted = false;
  private isStopped = false;
  private failures = 0;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private readonly stopWatching: () => void;

  constructor(private readonly parts: SyncParts) {
    this.stopWatching = parts.replica.store.subscribe((state, before) => {
      // Waits a turn, so that records written together are pushed together.
      if (state.outbox !== before.outbox && sendableChanges(parts.replica).length > 0)
        void Promise.resolve().then(() => this.request());
    });
  }

  /** Whether a round that began after this call reached the server. */
  request(): Promise<boolean> {
    this.isWanted = true;
    return (this.running ??= this.run());
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.stopWatching();
    await this.running;
    clearTimeout(this.retry);
  }

  private async run(): Promise<boolean> {
    const { store } = this.parts.replica;
    let isOffline = store.getState().isOffline;
    clearTimeout(this.retry);
    await Promise.resolve();
    while (this.isWanted && !this.isStopped) {
      this.isWanted = false;
      isOffline = await syncRound(this.parts).then(
        () => false,
        () => true,
      );
      if (isOffline !== store.getState().isOffline) store.setState({ isOffline });
    }
    this.running = undefined;
    if (isOffline) this.retry = setTimeout(() => void this.request(), backoffMs(this.failures++));
    else this.failures = 0;
    return !isOffline;
  }
}
