import type { TestClient } from '../../testing/test-client';

export async function downloadExport({ url, token }: TestClient): Promise<Uint8Array> {
  const response = await fetch(`${url}/api/account/export`, {
    headers: { authorization: `Bearer ${token}` },
  });
  if (!response.ok) throw new Error(`The export was refused: ${await response.text()}`);
  return new Uint8Array(await response.arrayBuffer());
}
