import type { Workout, WorkoutTemplate } from '@multisport/shared/records';
import type { TestClient } from './test-client';

export async function saveTemplate(owner: TestClient, workout: Workout): Promise<WorkoutTemplate> {
  const template: WorkoutTemplate = {
    ...workout,
    id: crypto.randomUUID(),
    ownerId: owner.user.id,
    estDurationSec: 1800,
    source: 'manual',
  };
  await owner.save('workoutTemplate', template);
  return template;
}

/** A program of one day. Gives its id. */
export async function saveProgram(owner: TestClient, workout: Workout): Promise<string> {
  const id = crypto.randomUUID();
  await owner.save('program', {
    id,
    ownerId: owner.user.id,
    title: 'Base',
    days: [{ dayOffset: 0, workout }],
  });
  return id;
}
