const MOST_KEPT = 2000;

/** A screen asks for the same hundreds of texts at each draw, and i18next and date-fns are slow to make them. */
export class TextCache {
  private readonly texts = new Map<string, string>();

  get(key: string, make: () => string): string {
    let text = this.texts.get(key);
    if (text === undefined) {
      if (this.texts.size >= MOST_KEPT) this.clear();
      this.texts.set(key, (text = make()));
    }
    return text;
  }

  clear(): void {
    this.texts.clear();
  }
}
