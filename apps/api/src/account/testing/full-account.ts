import { demoAthlete } from '@multisport/shared/demo';
import { type Exercise, SPORTS, type Workout } from '@multisport/shared/records';
import { Subscriptions } from '../../billing/subscriptions';
import { gpxActivity } from '../../imports/testing/files';
import { uploadFile } from '../../imports/testing/upload-file';
import { askCoach } from '../../testing/chat';
import { addCoachedAthlete } from '../../testing/coaching';
import { aPlan, aSession } from '../../testing/sample-records';
import { saveProgram, saveTemplate } from '../../testing/templates';
import { bodyOf, type TestClient } from '../../testing/test-client';
import type { TestServer } from '../../testing/test-server';

export const TODAY = '2030-03-06';
export const RECORDED_RUN = gpxActivity(
  { startMs: Date.UTC(2030, 0, 5, 7), durationSec: 600, mPerSec: 3 },
  'running',
);
export const ODD_TEXT = { title: '=1+1', notes: 'Løp, "rolig"; 5 км 🏃\nny linje', exercise: '@Знак' };

const newId = (): string => crypto.randomUUID();

/** A coached Pro athlete with something in every collection. */
export async function fullAccount(server: TestServer): Promise<{ athlete: TestClient; coach: TestClient }> {
  server.clock.set(`${TODAY}T09:00:00Z`);
  const [athlete, coach] = [await server.signIn(), await server.signIn()];
  const { id, email } = athlete.user;
  const user = { id, email, timeZone: 'Europe/Oslo', allowsLanguageModel: true, sharesMeasurements: true };
  const demo = demoAthlete({ seed: 1, today: TODAY, sports: SPORTS, weeks: 2, user });
  await addCoachedAthlete(coach, athlete, demo, '2030-03-04');
  await server.get(Subscriptions).set(id);

  const blank = {
    muscleGroups: [],
    sports: [],
    equipment: [],
    imageUrls: [],
    instructions: '',
    formCues: [],
  };
  const exercise: Exercise = { id: newId(), ownerId: id, name: ODD_TEXT.exercise, ...blank };
  const workout: Workout = { ...aPlan().templateSnapshot, exercises: [exercise] };
  const set = { exerciseId: exercise.id, setNo: 1, reps: 5, loadKg: -20, restTakenSec: 60 };
  const { title, notes } = ODD_TEXT;
  const session = aSession({
    sport: 'gym',
    startAt: '2030-01-01T10:00:00Z',
    title,
    notes,
    setsLogged: [set],
  });
  await athlete.save('exercise', exercise);
  await athlete.save('session', session);
  await saveTemplate(athlete, workout);
  await saveProgram(athlete, workout);
  const comment = { athleteId: id, authorId: id, sessionId: session.id, createdAt: `${TODAY}T08:00:00Z` };
  await athlete.save('comment', { ...comment, id: newId(), text: 'Heavy' });
  bodyOf(
    await coach.request('POST', `/athletes/${id}/comments`, {
      id: newId(),
      sessionId: session.id,
      text: 'Good',
    }),
  );
  const coachWorkout = { ...aPlan().templateSnapshot, ownerId: coach.user.id };
  bodyOf(
    await coach.request('POST', '/assignments', {
      id: newId(),
      athleteIds: [id],
      date: '2030-03-20',
      template: coachWorkout,
    }),
  );
  bodyOf(await uploadFile(athlete, RECORDED_RUN));
  await readNight(athlete);
  await askCoach(athlete, 'A 30 minute easy run');
  return { athlete, coach };
}

export async function readNight(client: TestClient): Promise<void> {
  bodyOf(await client.request('POST', '/connections/apple-health', {}));
  const days = [{ date: '2030-01-10', sleepMin: 440 }];
  bodyOf(await client.request('POST', '/connections/apple-health/upload', { days, workouts: [] }));
}
