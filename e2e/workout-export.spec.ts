import { buffer } from 'node:stream/consumers';
import type { Workout } from '@multisport/shared/records';
import { expect, test } from './support';

const RIDE: Workout = {
  sport: 'bike',
  title: 'Sweet spot',
  blocks: [
    {
      name: '',
      repeats: 1,
      steps: [
        {
          kind: 'interval',
          sets: 2,
          durationSec: 1200,
          restSec: 300,
          targets: [{ metric: 'pctFtp', low: 88, high: 94 }],
        },
      ],
    },
  ],
};

test('a planned ride is saved as FIT and ZWO, with what each leaves out', async ({
  page,
  openApp,
  athlete,
}) => {
  const id = crypto.randomUUID();
  await athlete.save('plannedWorkout', {
    id,
    athleteId: athlete.user.id,
    date: '2027-01-07',
    status: 'planned',
    templateSnapshot: RIDE,
  });
  await openApp(`/plan/${id}`);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Send to a watch or trainer' }).click();
  await expect(page.getByRole('group', { name: 'FIT workout' })).toContainText('Every step and target');
  await expect(page.getByRole('group', { name: 'ZWO workout' })).toContainText(
    'A power range becomes its midpoint',
  );

  await page.context().setOffline(true);
  const save = async (name: string): Promise<[string, string]> => {
    const started = page.waitForEvent('download');
    await page.getByRole('button', { name }).click();
    const download = await started;
    return [
      download.suggestedFilename(),
      (await buffer(await download.createReadStream())).toString('latin1'),
    ];
  };
  expect(await save('Save FIT file')).toEqual([
    'sweet-spot.fit',
    expect.stringMatching(/^.{8}\.FIT.*Sweet spot/s),
  ]);
  expect(await save('Save ZWO file')).toEqual([
    'sweet-spot.zwo',
    expect.stringContaining('Repeat="2" OnDuration="1200" OffDuration="300" OnPower="0.91"'),
  ]);
});
