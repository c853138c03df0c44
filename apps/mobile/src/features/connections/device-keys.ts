/** Set on the phone where its health store was connected. Another phone's is never read unasked. */
export const READS_HEALTH = 'connections.readsHealth';
export const HEALTH_READ_AT_MS = 'connections.healthReadAtMs';
