import type { Lap, StepRole } from '@multisport/shared/records';
import { poolLengthM, roundTo } from '@multisport/shared/units';
import type { Recording } from '../device-activity';
import { ImportProblem } from '../import-problem';
import { namesNoSport, sportNamed } from '../sport-names';
import { addStrapHeartRate } from './fit-heart-rate';
import { begunBetween, decodeFit, type FitMessage, type FitMessages } from './fit-messages';
import { poolOf, spreadLengths, strokesOf } from './fit-pool';
import { setsOf } from './fit-sets';
import { checkFitSize } from './fit-size';
import { joinLegs } from './join-legs';
import { cadenceFactor, routePoints, type RawPoint } from './points';

type FitSession = FitMessage<'session'>;

const LAP_ROLES: Record<string, StepRole> = {
  warmup: 'warmup',
  cooldown: 'cooldown',
  rest: 'recovery',
  recovery: 'recovery',
};

function sportOf({ sport, sub_sport }: FitSession): Pick<Recording, 'sport' | 'activityType'> {
  if (sport === 'transition') return { sport };
  const [kind = '', detail = ''] = [sport, sub_sport]
    .map((name) => String(name ?? '').replaceAll('_', ' '))
    .map((name) => (namesNoSport(name) ? '' : name));
  // "Indoor rowing" says it all, where "trail" needs "running" after it.
  const standsAlone =
    detail.includes(kind) || (detail && (kind === 'training' || kind === 'fitness equipment'));
  const activityType = standsAlone ? detail : `${detail} ${kind}`.trim();
  return activityType ? { sport: sportNamed(activityType) ?? 'functional', activityType } : {};
}

function rawPointsOf(records: readonly FitMessage<'record'>[]): RawPoint[] {
  const points: RawPoint[] = [];
  for (const record of records) {
    if (!record.timestamp) continue;
    const point: RawPoint = {
      atMs: record.timestamp.getTime(),
      lat: record.position_lat,
      lng: record.position_long,
      alt: record.enhanced_altitude ?? record.altitude,
      hr: record.heart_rate,
      speed: record.enhanced_speed ?? record.speed,
      distanceM: record.distance,
      // Stryd's footpod writes power into a field of its own.
      watts: record.power ?? ('Form Power' in record && 'Power' in record ? Number(record.Power) : undefined),
      cadence: record.cadence,
    };
    const last = points.at(-1);
    // Some devices write a record for each sensor, with one timestamp.
    if (last?.atMs !== point.atMs) points.push(point);
    else
      Object.assign(
        last,
        Object.fromEntries(Object.entries(point).filter(([, value]) => value !== undefined)),
      );
  }
  return points.sort((a, b) => a.atMs - b.atMs);
}

function lapOf(lap: FitMessage<'lap'>, part: Recording, file: FitMessages): Lap {
  const step = file.workout_step?.[lap.wkt_step_index?.value ?? -1];
  const isSwim = part.sport === 'swim';
  const isAtWall = part.pool !== undefined && !lap.total_distance;
  return {
    startSec: Math.max(0, ((lap.start_time?.getTime() ?? 0) - part.startMs) / 1000),
    durationSec: roundTo(lap.total_timer_time ?? lap.total_elapsed_time ?? 0, 1),
    distanceM: lap.total_distance ? roundTo(lap.total_distance, 2) : undefined,
    role: isAtWall ? 'recovery' : LAP_ROLES[lap.intensity ?? step?.intensity ?? ''],
    ...(isSwim && strokesOf(lap, file.length)),
    strokes: (isSwim && lap.total_cycles) || undefined,
    avgHr: lap.avg_heart_rate,
    maxHr: lap.max_heart_rate,
    avgWatts: lap.avg_power || undefined,
    avgCadence: (lap.avg_cadence ?? 0) * cadenceFactor(part.sport) || undefined,
  };
}

function partOf(session: FitSession, file: FitMessages, raw: RawPoint[], [fromMs, untilMs]: Span): Recording {
  const startMs = session.start_time?.getTime() ?? raw[0]?.atMs ?? NaN;
  const named = sportOf(session);
  const pool = named.sport === 'swim' ? poolOf(session) : undefined;
  const lengths = begunBetween(file.length, fromMs, untilMs);
  const factor = cadenceFactor(named.sport);
  const own = raw.filter(({ atMs }) => atMs >= fromMs && atMs < untilMs);
  for (const point of own) point.cadence &&= point.cadence * factor;
  const part: Recording = {
    ...named,
    // A device's string ends at its first control byte; what follows is whatever was in its memory.
    title: file.workout?.[0]?.wkt_name?.split(/[\p{Cc}\ufffd]/u)[0],
    startMs,
    durationSec: session.total_timer_time,
    elapsedSec: session.total_elapsed_time ?? ((own.at(-1)?.atMs ?? startMs) - startMs) / 1000,
    distanceM: session.total_distance,
    avgHr: session.avg_heart_rate,
    maxHr: session.max_heart_rate,
    rpe: Math.min(10, Math.round((session.workout_rpe ?? 0) / 10)) || undefined,
    pool,
    metrics: {
      elevationGainM: session.total_ascent || undefined,
      calories: session.total_calories || undefined,
      avgWatts: session.avg_power || undefined,
      lengths: (pool && lengths.filter((length) => length.length_type === 'active').length) || undefined,
    },
    sets: setsOf(begunBetween(file.set, fromMs, untilMs), file.exercise_title),
    points: routePoints(pool ? spreadLengths(own, lengths, poolLengthM(pool)) : own, startMs),
  };
  return { ...part, laps: begunBetween(file.lap, fromMs, untilMs).map((lap) => lapOf(lap, part, file)) };
}

type Span = [fromMs: number, untilMs: number];

function recordingsOf(file: FitMessages, strapMessages: readonly FitMessage<'hr'>[]): Recording[] {
  const raw = rawPointsOf(file.record ?? []);
  addStrapHeartRate(raw, strapMessages);
  // A device that ran out of battery wrote no summary, but its records are sound.
  const unsummarized =
    raw.length > 1 ? [{ sport: file.sport?.[0]?.sport, sub_sport: file.sport?.[0]?.sub_sport }] : [];
  const sessions: FitSession[] = file.session ?? unsummarized;
  const startMsOf = (index: number): number => sessions[index]?.start_time?.getTime() ?? Infinity;
  sessions.sort((a, b) => Number(a.start_time) - Number(b.start_time));
  const parts = sessions.map((session, index) =>
    partOf(session, file, raw, [index === 0 ? -Infinity : startMsOf(index), startMsOf(index + 1)]),
  );
  return joinLegs(parts.filter((part) => Number.isFinite(part.startMs)));
}

export async function readFit(bytes: Buffer<ArrayBuffer>): Promise<Recording[]> {
  checkFitSize(bytes);
  const files = await decodeFit(bytes);
  const type = files[0]?.file_id?.[0]?.type ?? 'activity';
  if (type !== 'activity') {
    const holds = type === 'workout' || type === 'course' ? `a planned ${type}` : `${type} data`;
    throw new ImportProblem('no_activity', `This FIT file holds ${holds}, not a recorded activity.`);
  }
  const strapMessages = files.flatMap((file) => file.hr ?? []);
  return files.flatMap((file) => recordingsOf(file, strapMessages));
}
