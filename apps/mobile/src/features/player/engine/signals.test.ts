import { knownWorkout, TestPlay } from '@multisport/shared/fixtures';
import { clockSecAt } from '@multisport/shared/player';
import { expect, test, vi } from 'vitest';
import { alertKeeper } from './alerts';
import { cueBetween } from './cues';

// Wording and the speaker reach into React Native, which only jest can load.
vi.mock('../wording', () => ({ slotLine: ({ id }) => id, spokenSlot: ({ id }) => id }));
vi.mock('./settings', () => ({}));
vi.mock('@/platform/cues', () => ({}));

function listNotifier(items = new Map()) {
  const notifier = {
    requestPermission: async () => true,
    schedule: async (item) => void items.set(item.id, item),
    cancel: async (id) => void items.delete(id),
    cancelAll: async () => items.clear(),
  };
  return { items, keep: alertKeeper(notifier) };
}
const secondsOf = (items, play) => [...items.values()].map(({ atMs }) => (atMs - play.start.atMs) / 1000);

test('case 1: a rest has one alert, which more time replaces', async () => {
  const { items, keep } = listNotifier();
  const play = new TestPlay(knownWorkout('G5')).logSet();
  await keep(play.state);
  expect(secondsOf(items, play)).toEqual([120]);
  await keep(play.at(100).do({ type: 'adjustRest', bySec: 30 }).state);
  expect(secondsOf(items, play)).toEqual([150]);
});

test('case 4: finishing during a rest leaves no alert, even one set just before or by an earlier run of the app', async () => {
  const { items, keep } = listNotifier();
  const { state } = new TestPlay(knownWorkout('G5')).logSet();
  await Promise.all([keep(state), keep(undefined)]);
  expect(items.size).toBe(0);

  await keep(state);
  await listNotifier(items).keep(undefined);
  expect(items.size).toBe(0);
});

test('a long workout keeps its next 40 alerts set', async () => {
  const { items, keep } = listNotifier();
  const play = new TestPlay(knownWorkout('B4'));
  await keep(play.state);
  await keep(play.at(1000).state);
  expect([items.size, Math.min(...secondsOf(items, play))]).toEqual([40, 1020]);
});

function cuesOver(play, timesSec) {
  const lives = timesSec.map((sec) => ({
    state: play.at(sec).state,
    nowMs: play.nowMs,
    clockSec: clockSecAt(play.state, play.nowMs),
  }));
  return lives.slice(1).map((live, index) => cueBetween(lives[index], live)?.sound);
}

test('three beeps count into each change, and a change that was slept through is silent', () => {
  const tabata = () => new TestPlay(knownWorkout('F1')).do({ type: 'begin' });
  expect(cuesOver(tabata(), [6, 7, 7.5, 8, 9, 10, 20, 30])).toEqual([
    'count',
    undefined,
    'count',
    'count',
    'go',
    undefined,
    'rest',
  ]);
  expect(cuesOver(tabata(), [6, 110])).toEqual([undefined]);
});

test('a hold on both sides says when to switch', () => {
  const steps = [{ kind: 'exercise', exerciseId: 'side-plank', durationSec: 30 }];
  const play = new TestPlay({ sport: 'gym', title: '', blocks: [{ name: '', repeats: 1, steps }] });
  expect(cuesOver(play, [28, 29, 30, 31])).toEqual([undefined, 'go', undefined]);
});
