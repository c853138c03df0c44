import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import { CUE_SOUND_FILES, type CueSound, type CueTouch } from './cue-sounds';

const players = new Map<CueSound, AudioPlayer>();
let audioMode: Promise<void> | undefined;

/** Cues play over the athlete's music instead of pausing it. */
const shareAudio = (): Promise<void> =>
  (audioMode ??= setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  }));

export async function playSound(sound: CueSound): Promise<void> {
  await shareAudio();
  // Releasing the audio session after a beep would cut off the words that follow it.
  const player =
    players.get(sound) ?? createAudioPlayer(CUE_SOUND_FILES[sound], { keepAudioSessionActive: true });
  players.set(sound, player);
  await player.seekTo(0);
  player.play();
}

export function playTouch(touch: CueTouch): Promise<void> {
  if (touch === 'record') return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  return Haptics.impactAsync(
    touch === 'step' ? Haptics.ImpactFeedbackStyle.Heavy : Haptics.ImpactFeedbackStyle.Medium,
  );
}

export async function speak(text: string, language: string): Promise<void> {
  await shareAudio();
  await Speech.stop();
  Speech.speak(text, { language, useApplicationAudioSession: true });
}
