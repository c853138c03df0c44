import { currentSlot, deadlineSec, isPaused, isTimed } from '@multisport/shared/player';
import { i18n } from '@/i18n';
import { playerText as t } from '@/i18n/en/player';
import type { CueSound, CueTouch } from '@/platform/cue-sounds';
import { playSound, playTouch, speak } from '@/platform/cues';
import { spokenSlot } from '../wording';
import { usePlayerSettings } from './settings';
import type { Live } from './store';

export interface Cue {
  sound?: CueSound;
  touch?: CueTouch;
  words?: string;
}

const COUNTED_SEC = 3;
/** A change that is older than this was slept through, and is no news. */
const STALE_SEC = 4;

export function playCue({ sound, touch, words }: Cue): void {
  const { beeps, haptics, speech } = usePlayerSettings.getState();
  // A device without a speaker, a motor or a voice trains on without that cue.
  void Promise.allSettled([
    beeps && sound && playSound(sound),
    haptics && touch && playTouch(touch),
    speech && words && speak(words, i18n.language),
  ]);
}

const secondsLeft = ({ state, clockSec }: Live): number => Math.ceil(deadlineSec(state.progress) - clockSec);

function cueOfChange(before: Live | undefined, { state, clockSec }: Live): Cue | undefined {
  const { progress } = state;
  const slot = currentSlot(progress);
  const was = before?.state.progress;
  if (clockSec - progress.phaseStartSec > STALE_SEC) return undefined;
  const wasTapped = !was || (progress.autoEnds === was.autoEnds && deadlineSec(was) > clockSec);
  switch (progress.phase) {
    case 'ready':
      return wasTapped ? undefined : { sound: 'rest', touch: 'step', words: t('readyToStart') };
    case 'leadIn':
      return { touch: 'set', words: t('getReady') };
    case 'rest':
      return wasTapped ? { touch: 'set' } : { sound: 'rest', touch: 'step', words: t('rest') };
    case 'done':
      return wasTapped ? { touch: 'set' } : { sound: 'rest', touch: 'step', words: t('complete') };
    case 'work': {
      const isSelfPaced =
        slot?.face === 'amrap' || slot?.face === 'forTime' || (slot?.face === 'sets' && !isTimed(slot.step));
      return wasTapped && isSelfPaced
        ? { touch: 'set' }
        : { sound: 'go', touch: 'step', words: slot && spokenSlot(slot, state) };
    }
  }
}

/** A hold that is done on both sides runs on one clock. */
function isHalfwayThroughSides(before: Live, { state: { progress }, clockSec }: Live): boolean {
  const slot = currentSlot(progress);
  if (progress.phase !== 'work' || !slot?.exercise?.perSide || !isTimed(slot.step)) return false;
  const halfSec = progress.phaseStartSec + (slot.step.durationSec ?? 0);
  return before.clockSec < halfSec && clockSec >= halfSec && clockSec - halfSec < STALE_SEC;
}

/** What the athlete should hear and feel of the step from one moment to the next. */
export function cueBetween(before: Live | undefined, after: Live): Cue | undefined {
  if (!before) return cueOfChange(before, after);
  const [was, now] = [before.state.progress, after.state.progress];
  if (was.phase !== now.phase || was.phaseStartSec !== now.phaseStartSec) return cueOfChange(before, after);
  if (isHalfwayThroughSides(before, after)) return { sound: 'go', touch: 'step', words: t('switchSides') };
  const leftSec = secondsLeft(after);
  const isCounted = leftSec >= 1 && leftSec <= COUNTED_SEC && leftSec !== secondsLeft(before);
  return isCounted && !isPaused(after.state) ? { sound: 'count' } : undefined;
}
