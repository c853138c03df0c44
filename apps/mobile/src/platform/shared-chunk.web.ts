type ChunkLoader = (path: string) => Promise<void>;

/** The web build leaves the code that on-demand screens share out of the launch, so it must come before any of them. */
export function deferSharedChunk(): void {
  const sharedPath = document.querySelector<HTMLMetaElement>('meta[name="shared-chunk"]')?.content;
  const metro = globalThis as { __loadBundleAsync?: ChunkLoader };
  const load = metro.__loadBundleAsync;
  if (sharedPath && load) metro.__loadBundleAsync = (path) => load(sharedPath).then(() => load(path));
}
