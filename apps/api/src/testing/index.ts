export type { TestClient } from './test-client';
export { startTestServer, type TestServer } from './test-server';
