import type { Session } from '../records';

/**
 * A ride's intensity factor and stress score, against the FTP of its own day. It needs weighted power, and is
 * kept apart from `loadScore`.
 */
export function powerStressOf(
  ride: Pick<Session, 'durationSec' | 'metrics' | 'thresholds'>,
): { intensity: number; stress: number } | undefined {
  const { weightedWatts } = ride.metrics ?? {};
  const { ftpW } = ride.thresholds ?? {};
  if (!weightedWatts || !ftpW) return undefined;
  const intensity = weightedWatts / ftpW;
  return { intensity, stress: 100 * (ride.durationSec / 3600) * intensity ** 2 };
}
