/** A phone has no content security policy. */
export function obeyScriptPolicy(): void {}
