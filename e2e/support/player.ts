import type { TestClient } from '@multisport/api/testing';
import type { Session, Workout } from '@multisport/shared/records';
import type { Locator, Page } from '@playwright/test';
import { expect, test as base, TEST_NOW } from '.';

const START_MS = Date.parse(TEST_NOW);

/** Drives the player on a clock that stands still between the test's own steps. */
export class Player {
  constructor(
    private readonly page: Page,
    private readonly athlete: TestClient,
    private readonly openApp: () => Promise<void>,
  ) {}

  async plan(templateSnapshot: Workout): Promise<void> {
    const date = TEST_NOW.slice(0, 10);
    await this.athlete.save('plannedWorkout', {
      id: crypto.randomUUID(),
      athleteId: this.athlete.user.id,
      templateSnapshot,
      date,
      status: 'planned',
    });
  }

  /** Plans the workout for today and starts it from Today, at second 0. */
  async start(workout: Workout): Promise<void> {
    await this.plan(workout);
    await this.openApp();
    await this.at(0);
    await this.tap('Start workout');
    await this.button('Finish').waitFor();
  }

  /** Jumps to a time since the start, as a phone does that wakes up then. */
  at(sec: number): Promise<void> {
    return this.page.clock.setFixedTime(START_MS + sec * 1000);
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  tap(name: string | RegExp): Promise<void> {
    return this.button(name).click();
  }

  set(number: number): Locator {
    return this.page.getByRole('checkbox', { name: `Log set ${number}`, exact: true });
  }

  timer(name: string): Locator {
    return this.page.getByRole('timer', { name, exact: true });
  }

  figure(name: string): Locator {
    return this.page.getByRole('group', { name, exact: true });
  }

  /** Rates the workout, and gives its Session as the server then holds it. */
  async rate(rpe: number): Promise<Session> {
    await this.tap(`RPE ${rpe}`);
    await this.page.getByText('Saved', { exact: true }).waitFor();
    return this.storedSession();
  }

  async storedSession(): Promise<Session> {
    const guided = async (): Promise<Session[]> =>
      (await this.athlete.records('session')).filter(({ source }) => source === 'guided');
    await expect.poll(guided).toHaveLength(1);
    return (await guided())[0] as Session;
  }
}

export const test = base.extend<{ player: Player }>({
  player: ({ page, athlete, openApp }, provide) => provide(new Player(page, athlete, openApp)),
});
