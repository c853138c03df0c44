import count from '../../assets/sounds/count.wav';
import go from '../../assets/sounds/go.wav';
import record from '../../assets/sounds/record.wav';
import rest from '../../assets/sounds/rest.wav';

/** Made by tools/make-sounds.ts. */
export const CUE_SOUND_FILES = { count, go, rest, record };

export type CueSound = keyof typeof CUE_SOUND_FILES;
export type CueTouch = 'set' | 'step' | 'record';
