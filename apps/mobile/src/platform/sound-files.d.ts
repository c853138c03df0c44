declare module '*.wav' {
  /** Metro's handle on a bundled file. */
  const asset: number;
  export default asset;
}
