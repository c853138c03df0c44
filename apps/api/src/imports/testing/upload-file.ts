import type { ImportReply } from '@multisport/shared/records';
import type { Reply, TestClient } from '../../testing/test-client';

type Outcome = ImportReply & { error?: { code: string; message: string } };

export const uploadFile = (
  client: TestClient,
  file: Uint8Array | string,
  query = '',
): Promise<Reply<Outcome>> => client.request('POST', `/imports?name=file&${query}`, Buffer.from(file));
