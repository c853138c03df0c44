type Item = Record<string, unknown>;

/** A 45-minute run at 06:30 UTC, as each provider states it. */
export const intervalsRun = (date: string, fields: Item = {}): Item => ({
  id: `i${date}`,
  type: 'Run',
  name: 'Tempo',
  start_date: `${date}T06:30:00Z`,
  start_date_local: `${date}T06:30:00`,
  elapsed_time: 2760,
  moving_time: 2700,
  distance: 9000,
  average_heartrate: 151,
  icu_average_watts: null,
  icu_rpe: 6,
  source: 'GARMIN_CONNECT',
  device_name: 'Forerunner 265',
  ...fields,
});

export const polarRun = (date: string, fields: Item = {}): Item => ({
  id: `p${date}`,
  device: 'Polar Pacer',
  'start-time': `${date}T07:30:00`,
  start_time_utc_offset: 60,
  duration: 'PT45M10.5S',
  distance: 9000,
  heart_rate: { average: 150, maximum: 172 },
  sport: 'OTHER',
  detailed_sport_info: 'ROAD_RUNNING',
  ...fields,
});

export const whoopRun = (date: string, fields: Item = {}): Item => ({
  id: `w${date}`,
  start: `${date}T06:30:00.000Z`,
  end: `${date}T07:15:00.000Z`,
  timezone_offset: 'Z',
  sport_name: 'running',
  score_state: 'SCORED',
  score: { average_heart_rate: 148, distance_meter: 9000 },
  ...fields,
});

/** 450 minutes that end at 20:00 UTC, which in Auckland is the next morning. */
export const whoopSleep = (date: string, fields: Item = {}): Item => ({
  id: `s${date}`,
  start: `${date}T12:00:00.000Z`,
  end: `${date}T20:00:00.000Z`,
  timezone_offset: '+13:00',
  nap: false,
  score_state: 'SCORED',
  score: {
    stage_summary: {
      total_in_bed_time_milli: 28_800_000,
      total_light_sleep_time_milli: 14_400_000,
      total_slow_wave_sleep_time_milli: 5_400_000,
      total_rem_sleep_time_milli: 7_200_000,
    },
    sleep_performance_percentage: 88,
  },
  ...fields,
});

export const whoopRecovery = (date: string, fields: Item = {}): Item => ({
  sleep_id: `s${date}`,
  created_at: `${date}T20:10:00.000Z`,
  score_state: 'SCORED',
  score: { resting_heart_rate: 52, hrv_rmssd_milli: 63.42 },
  ...fields,
});
