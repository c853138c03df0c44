import type { Workout } from '../records';

const TEST_TITLE =
  /\b(?:ftp|css|threshold|ramp|cooper|max|1rm|fitness|\d+[ -]?(?:k|km|m|min\w*)) test\b|\btime[ -]trial\b/i;
/** "Race pace" and "pre-race" name training, not a race. */
const RACE_TITLE = /(?<!(?:pre|post)[ -])\brace\b(?![ -](?:pace|weight|prep|effort|specific|week))/i;

/** It is only worth doing as written, so no rule scales it. */
export const isTestOrRace = ({ benchmarkId, title, blocks }: Workout): boolean =>
  benchmarkId !== undefined ||
  TEST_TITLE.test(title) ||
  RACE_TITLE.test(title) ||
  blocks.some(({ score }) => score === 'load');
