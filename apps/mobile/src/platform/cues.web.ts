import { Asset } from 'expo-asset';
import { CUE_SOUND_FILES, type CueSound, type CueTouch } from './cue-sounds';

const VIBRATION_MS: Record<CueTouch, number[]> = { set: [20], step: [120], record: [40, 60, 40] };

let context: AudioContext | undefined;
const buffers = new Map<CueSound, AudioBuffer>();

/** Through Web Audio, since a media element would take the audio focus from the athlete's music. */
export async function playSound(sound: CueSound): Promise<void> {
  context ??= new AudioContext();
  void context.resume();
  let buffer = buffers.get(sound);
  if (!buffer) {
    const file = await fetch(Asset.fromModule(CUE_SOUND_FILES[sound]).uri);
    buffer = await context.decodeAudioData(await file.arrayBuffer());
    buffers.set(sound, buffer);
  }
  // A browser holds sound back until the first tap after a reload, and would then play it all at once.
  if (context.state !== 'running') return;
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  source.start();
}

export async function playTouch(touch: CueTouch): Promise<void> {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(VIBRATION_MS[touch]);
}

/** Only with a voice on this device: the others send the text to the browser's maker. */
export async function speak(text: string, language: string): Promise<void> {
  const voice = speechSynthesis
    .getVoices()
    .find(({ localService, lang }) => localService && lang.startsWith(language));
  if (!voice) return;
  speechSynthesis.cancel();
  speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice }));
}
