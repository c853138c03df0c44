import { upcomingAlerts, type PlayerState, type StepAlert } from '@multisport/shared/player';
import { playerText as t } from '@/i18n/en/player';
import type { Notifier, NotifierItem } from '@/platform/notifier-contract';
import { slotLine } from '../wording';

/** Fixed, so that a restarted app can cancel what it scheduled before. iOS keeps 64 for the whole app. */
const ALERT_IDS = Array.from({ length: 40 }, (_, index) => `player-${index}`);

type Alert = Omit<NotifierItem, 'id'>;

function alertOf({ atMs, ends, next, startsRest }: StepAlert, state: PlayerState): Alert {
  const title = startsRest ? t('rest') : ends === 'rest' ? t('restOver') : t('stepOver');
  return {
    atMs,
    title,
    body: next ? t('upNext', { step: slotLine(next, state) }) : t('complete'),
    onlyWhenAway: true,
  };
}

/** Gives a function that makes the scheduled alerts those of a workout, or with no workout cancels them all. */
export function alertKeeper(notifier: Notifier): (state: PlayerState | undefined) => Promise<void> {
  const scheduled = new Map(ALERT_IDS.map((id) => [id, 'unknown']));
  let hasAsked = false;
  let turn = Promise.resolve();

  async function match(state: PlayerState | undefined): Promise<void> {
    const alerts = state ? upcomingAlerts(state, ALERT_IDS.length).map((alert) => alertOf(alert, state)) : [];
    const missing = new Map(alerts.map((alert) => [JSON.stringify(alert), alert]));
    const outdated = [...scheduled].filter(([, content]) => !missing.delete(content)).map(([id]) => id);
    for (const id of outdated) scheduled.delete(id);
    await Promise.all(outdated.map((id) => notifier.cancel(id)));
    if (missing.size > 0 && !hasAsked) {
      hasAsked = true;
      // The answer is not awaited: what is scheduled meanwhile shows if it is yes.
      notifier.requestPermission().catch(console.warn);
    }
    const freeIds = ALERT_IDS.filter((id) => !scheduled.has(id));
    await Promise.all(
      [...missing].map(([content, alert], index) => {
        const id = freeIds[index] as string;
        scheduled.set(id, content);
        return notifier.schedule({ ...alert, id });
      }),
    );
  }

  // In turn, so that a late "schedule" never lands after the "cancel" that follows it.
  return (state) => (turn = turn.then(() => match(state)).catch(console.warn));
}
