import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const RATES = [10, 30, 60, 240] as const;
const COMFORTABLE_SEC = 120;
/** A tab that was hidden gets no frames, and must not leap ahead when it is back. */
const MAX_FRAME_MS = 250;

interface Playback {
  atSec: number;
  isPlaying: boolean;
  rate: number;
  setRate: (rate: number) => void;
  toggle: () => void;
  seek: (atSec: number) => void;
}

/** Gives the function that stops it. */
function onEveryFrame(tick: (passedMs: number) => void): () => void {
  let lastMs: number | undefined;
  let frame = requestAnimationFrame(function advance(nowMs) {
    tick(Math.min(MAX_FRAME_MS, nowMs - (lastMs ?? nowMs)));
    lastMs = nowMs;
    frame = requestAnimationFrame(advance);
  });
  return () => cancelAnimationFrame(frame);
}

/** A clock from `startSec` to `endSec`, which starts by itself unless the user has asked for less motion. */
export function usePlayback(startSec: number, endSec: number): Playback {
  const [atSec, setAtSec] = useState(startSec);
  const [isRunning, setIsRunning] = useState(false);
  const [rate, setRate] = useState<number>(
    RATES.find((each) => (endSec - startSec) / each <= COMFORTABLE_SEC) ?? RATES[3],
  );
  const isPlaying = isRunning && atSec < endSec;

  useEffect(
    () => void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setIsRunning(!isReduced)),
    [],
  );

  useEffect(() => {
    if (!isPlaying) return;
    return onEveryFrame((passedMs) =>
      setAtSec((before) => Math.min(endSec, before + (rate * passedMs) / 1000)),
    );
  }, [isPlaying, rate, endSec]);

  return {
    atSec,
    isPlaying,
    rate,
    setRate,
    toggle() {
      if (atSec >= endSec) setAtSec(startSec);
      setIsRunning(!isPlaying);
    },
    seek(toSec) {
      setIsRunning(false);
      setAtSec(toSec);
    },
  };
}
