export { Subscriptions } from '../billing/subscriptions';
export { type ServerProcess, startServerProcess } from './server-process';
export type { TestClient } from './test-client';
export { createScratchDatabase } from './test-database';
export { startTestServer, type TestServer } from './test-server';
export { fitActivity, gpxActivity, strongLog } from '../imports/testing/files';
export { askCoach } from './chat';
export { type ModelStandIn, startModelStandIn } from './model-stand-in';
export { HAS_SAMPLES, readSample } from '../imports/testing/samples';
