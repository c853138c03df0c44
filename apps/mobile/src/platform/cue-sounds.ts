export type CueSound = 'count' | 'go' | 'rest' | 'record';

/** Made by tools/make-sounds.ts. */
export const CUE_SOUND_FILES: Record<CueSound, number> = {
  count: require('../../assets/sounds/count.wav'),
  go: require('../../assets/sounds/go.wav'),
  rest: require('../../assets/sounds/rest.wav'),
  record: require('../../assets/sounds/record.wav'),
};

export type CueTouch = 'set' | 'step' | 'record';
