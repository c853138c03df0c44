import { describe, expect, it } from 'vitest';
import { STRONG_HEADER } from '../testing/files';
import { readBytes } from '../testing/read-bytes';

const START = '2026-02-13 18:05:00';
const ROWS = [
  STRONG_HEADER.split(','),
  [
    START,
    'Légs, heavy',
    '1h 5m',
    'Squat (Barbell)',
    'W',
    '62.5',
    '5',
    '0',
    '0',
    'Slow; deep',
    'Tired\\nbut fine',
    '',
  ],
  [START, 'Légs, heavy', '1h 5m', 'Squat (Barbell)', 'Rest Timer', '0', '0', '0', '120', '', '', ''],
  [START, 'Légs, heavy', '1h 5m', 'Leg Press', '1', '1000', '8', '0', '0', '', '', '8.5'],
  [START, 'Légs, heavy', '1h 5m', 'Pull Up (Assisted)', 'F', '20.125', '6', '0', '0', '', '', ''],
  [START, 'Légs, heavy', '1h 5m', 'Rowing (Machine)', '1', '0', '0', '1.5', '360', '', '', ''],
];

function csv(edit = (cell: string, _row: number) => cell, delimiter = ',', lineEnd = '\n'): string {
  const quote = (cell: string): string => (cell.includes(delimiter) ? `"${cell}"` : cell);
  return ROWS.map((cells, row) => cells.map((cell) => quote(edit(cell, row))).join(delimiter)).join(lineEnd);
}
const dated = (start: string): string => csv((cell) => (cell === START ? start : cell));
const read = (file: string | Buffer) => readBytes(file, { weightUnit: 'kg' });

it('reads a Strong export', async () => {
  expect((await read(csv())).drafts).toMatchObject([
    {
      session: {
        provider: 'strong',
        title: 'Légs, heavy',
        startAt: '2026-02-13T18:05:00.000Z',
        durationSec: 3900,
        notes: 'Tired\nbut fine\nSquat (Barbell): Slow; deep',
      },
      sets: [
        { role: 'warmup', loadKg: 62.5, reps: 5 },
        { loadKg: 1000, rir: 1.5 },
        { loadKg: -20.125, rir: 0 },
        { distanceM: 1500, durationSec: 360 },
      ],
    },
  ]);
});

it("takes a Hevy export's units from its headings, over any answer", async () => {
  const { drafts } = await read(
    'title,start_time,end_time,exercise_title,set_type,weight_lbs,reps,distance_miles\n' +
      'Push,"9 févr. 2026, 23:30","10 févr. 2026, 00:15",Sled Push,dropset,135,,0.5\n',
  );
  expect(drafts).toMatchObject([
    {
      session: { provider: 'hevy', durationSec: 2700 },
      sets: [{ role: 'drop', loadKg: 61.235, loadUnit: 'lb', distanceM: 804.7 }],
    },
  ]);
});

describe('a resaved log', () => {
  it.each(
    Object.entries({
      'semicolons and decimal commas': csv(
        (cell) => cell.replace(/(?<=\d)\.(?=\d)/, ',').replace('1000', '1.000'),
        ';',
        '\r\n',
      ),
      'quoted decimal commas': csv((cell) => cell.replace(/(?<=\d)\.(?=\d)/, ',')),
      'grouped thousands': csv((cell) => cell.replace('1000', '1,000')),
      tabs: csv(undefined, '\t', '\r'),
      'a byte-order mark and a title': `\ufeffsep=,\nMy "log,,,\n\n${csv()}`,
      'blank rows, a repeated header and a total': `${csv(undefined, ',', '\n,,,\n\n')}\n${STRONG_HEADER}\nTotal,,,,,1082,19\nSaved by hand`,
      'capitals and padding': csv((cell, row) => (row === 0 ? ` ${cell.toUpperCase()} ` : cell)),
      'trimmed rows': csv().replace(/,+$/gm, ''),
      'an accent written two ways': csv((cell, row) => (row === 3 ? cell.normalize('NFD') : cell)),
      ...Object.fromEntries(
        [
          '13/02/2026 18:05',
          '2/13/26 6:05 PM',
          '13.2.2026 18:05',
          '13-Feb-26 18:05',
          'Fri, February 13th, 2026 at 6:05 p.m.',
          '2026-02-13T18:05:00+00:00',
          '46066.7534722222',
        ].map((start) => [`the date ${start}`, dated(start)]),
      ),
    }),
  )('gives the same result with %s', async (_, file) => {
    expect(await read(file)).toEqual(await read(csv()));
  });

  it('asks when day and month could be either way round', async () => {
    const file = dated('03/02/2026 18:05');
    expect((await read(file)).problem).toMatchObject({
      code: 'date_order_needed',
      message: expect.stringContaining('03/02/2026'),
    });
    const { drafts } = await readBytes(file, { weightUnit: 'kg', dateOrder: 'monthFirst' });
    expect(drafts[0]?.session.localDate).toBe('2026-03-02');
  });

  it('keeps the date when the time was dropped', async () => {
    expect((await read(dated('2026-02-13'))).drafts[0]?.session).toMatchObject({
      localDate: '2026-02-13',
      startTimeUnknown: true,
    });
  });

  it.each([
    [csv().replace('62.5', '#DIV/0!'), 'Line 2: "#DIV/0!" is not a weight'],
    [csv().replace('8.5', '8,5'), 'Line 4 has more values'],
    [csv().replace('Leg Press', ''), 'Line 4 is a set with no exercise'],
    [csv().replace('Date', 'When'), 'no date column'],
    [dated('2026-02-30 18:05'), 'Line 2: "2026-02-30 18:05" is not a date'],
    [csv().slice(0, -12), 'truncated'],
    [csv().slice(0, csv().lastIndexOf('heavy')), 'truncated'],
    [Buffer.from(csv(), 'latin1'), 'UTF-8'],
    [Buffer.from(`\ufeff${csv()}`, 'utf16le'), 'UTF-8'],
  ])('names what is wrong (%#)', async (file, cause) => {
    expect(await read(file)).toMatchObject({
      drafts: [],
      problem: { message: expect.stringContaining(cause) },
    });
  });
});
