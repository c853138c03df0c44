import { fitActivity, type TestClient } from '@multisport/api/testing';
import type { ImportReply } from '@multisport/shared/records';
import type { Page } from '@playwright/test';
import { expect, test } from './support';

/** One anticlockwise loop, from its eastern point, with heart rate rising from zone 2 to zone 4. */
const RUN = { startMs: Date.parse('2027-01-05T07:00:00Z'), durationSec: 1500, mPerSec: 10 / 3, fitSport: 1 };
const GROUND = '#204060';
/** The dark theme's. */
const [zone1, zone2, zone3, zone4, zone5, line] = [
  '#939CAB',
  '#5AA5FF',
  '#52CC7E',
  '#FFB340',
  '#FF6B70',
  '#24252B',
] as const;

async function replayPath(athlete: TestClient): Promise<string> {
  const { body } = await athlete.request<ImportReply>('POST', '/imports', fitActivity(RUN));
  return `/replay/${body.sessions[0]?.id}`;
}

const mapOf = (page: Page) => page.getByRole('figure', { name: 'Map of the route' });
const cameraOf = async (page: Page): Promise<Record<string, number>> =>
  JSON.parse((await mapOf(page).getAttribute('data-camera')) ?? '{}');

/** Which of these colours a screenshot of the map holds. */
async function drawnOf(page: Page, colours: string[]): Promise<string[]> {
  const png = [...(await mapOf(page).screenshot())];
  return page.evaluate(
    async ([bytes, wanted]) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
      canvas?.drawImage(image, 0, 0);
      const pixels = new DataView(
        canvas?.getImageData(0, 0, image.width, image.height).data.buffer ?? new ArrayBuffer(0),
      );
      return wanted.filter((colour) => {
        const rgb = parseInt(colour.slice(1), 16);
        let count = 0;
        for (let at = 0; at < pixels.byteLength; at += 4) count += Number(pixels.getUint32(at) >>> 8 === rgb);
        return count > 40;
      });
    },
    [png, colours] as const,
  );
}

test('acceptance 10: a tilted map animates along the route, coloured by heart rate', async ({
  page,
  openApp,
  athlete,
  server,
}) => {
  const otherHosts: string[] = [];
  page.on(
    'request',
    (request) =>
      void (
        /^http/.test(request.url()) &&
        !request.url().startsWith(server.url) &&
        otherHosts.push(request.url())
      ),
  );
  await openApp(await replayPath(athlete));
  await expect.poll(async () => (await cameraOf(page)).pitch).toBeCloseTo(60);
  const first = await cameraOf(page);
  await expect.poll(async () => (await cameraOf(page)).lng).not.toBe(first.lng);

  const zones = [zone1, zone2, zone3, zone4, zone5];
  const scrubber = page.getByRole('slider', { name: 'Position in the route' });
  await scrubber.fill('375');
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await expect
    .poll(() => cameraOf(page))
    .toMatchObject({
      lat: expect.closeTo(60.00716, 4),
      lng: expect.closeTo(10, 4),
      bearing: expect.closeTo(-90, 0),
    });
  await expect(page.getByRole('group', { name: 'Heart rate', exact: true })).toContainText('133 bpm');
  await expect(page.getByRole('group', { name: 'Pace', exact: true })).toContainText('5:00 /km');
  await expect.poll(() => drawnOf(page, [...zones, line])).toEqual([zone2, zone3, line]);

  await scrubber.fill('1150');
  await expect.poll(() => drawnOf(page, [zone4])).toEqual([zone4]);
  await page.getByRole('radio', { name: 'Pace' }).click();
  await expect.poll(() => drawnOf(page, zones)).toEqual([zone3]);
  expect(otherHosts).toEqual([]);
});

test("the operator's map lies under the route, and the grid stands in when it cannot be fetched", async ({
  page,
  openApp,
  athlete,
  server,
}) => {
  const style = {
    version: 8,
    sources: {},
    layers: [{ id: 'sea', type: 'background', paint: { 'background-color': GROUND } }],
  };
  await page.route('**/api/map', (route) =>
    route.fulfill({ json: { styleUrl: `${server.url}/style.json` } }),
  );
  await page.route('**/style.json', (route) => route.fulfill({ json: style }));
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(await replayPath(athlete));
  await expect.poll(() => drawnOf(page, [GROUND, zone2, line])).toEqual([GROUND, zone2]);

  // The failed map is replaced by a new one, which may happen in the middle of a screenshot.
  const expectGrid = (): Promise<void> =>
    expect(async () => expect(await drawnOf(page, [GROUND, zone2, line])).toEqual([zone2, line])).toPass({
      timeout: 15_000,
    });
  await page.route('**/style.json', (route) => route.abort());
  await page.reload();
  await expectGrid();

  // With no server either, the route comes from this device.
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expectGrid();
});
