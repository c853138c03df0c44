/** The page's policy forbids `new Function`, which zod would try. Its global is set so as not to load it at launch. */
export function obeyScriptPolicy(): void {
  const zod = globalThis as { __zod_globalConfig?: { jitless?: boolean } };
  (zod.__zod_globalConfig ??= {}).jitless = true;
}
