/** A phone has the whole app installed, so there is nothing to fetch or keep. */
export function keepAppFiles(): void {}
