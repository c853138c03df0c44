import { Unreadable } from './problems';

const MAX_READINGS = 10_000;
/** Half of what a text may hold, so that forgotten notes never crowd out real ones. */
const MAX_KEPT_QUOTES = 500;

/**
 * What has been read before, for an editor that parses at every keystroke. Templates that were read with one memory
 * share their unchanged steps, so they must not be mutated.
 */
export class NotationMemory {
  /** Quoted text, which stands in a line as one private-use character each. */
  readonly quotes: string[] = [];
  private readonly readings = new Map<string, Map<string, unknown>>();
  private size = 0;
  private setting: readonly unknown[] = [];

  /** Called before each text, so that nothing is forgotten in the middle of one. */
  makeRoom(): void {
    if (this.size < MAX_READINGS && this.quotes.length < MAX_KEPT_QUOTES) return;
    this.readings.clear();
    this.size = this.quotes.length = 0;
  }

  /** Forgets what was read for another sport, pool or writer. */
  useFor(...setting: unknown[]): void {
    if (setting.some((part, index) => part !== this.setting[index])) this.readings.clear();
    this.setting = setting;
  }

  recall<Result>(kind: string, text: string, read: () => Result): Result {
    const known = this.readings.get(kind) ?? new Map<string, unknown>();
    let result = known.get(text);
    if (result === undefined && !known.has(text)) {
      try {
        result = read();
      } catch (error) {
        if (!(error instanceof Unreadable)) throw error;
        result = error;
      }
      this.readings.set(kind, known.set(text, result));
      this.size++;
    }
    if (result instanceof Unreadable) throw result;
    return result as Result;
  }
}
