import { buffer } from 'node:stream/consumers';
import {
  IMPORT_LIMITS,
  IMPORT_QUESTIONS,
  type Athlete,
  type ImportAnswers,
} from '@multisport/shared/records';
import { startsAsZip } from './archive';
import type { DeviceActivity, Recording } from './device-activity';
import { draftSession, faultOfDraft, type SessionDraft } from './draft-session';
import { openFile, type FileSource, type OpenedFile } from './file-source';
import { findHeader, readDelimited } from './formats/csv-table';
import { readFit } from './formats/fit';
import { gpxReader } from './formats/gpx';
import { isLiftingHeader } from './formats/lifting-columns';
import { readLiftingLog } from './formats/lifting-log';
import { isStravaHeader, readStravaIndex, type ActivityLabel } from './formats/strava-index';
import { tcxReader } from './formats/tcx';
import { readXml, type XmlReader } from './formats/xml';
import { ImportProblem, type ProblemCode } from './import-problem';
import { sportNamed } from './sport-names';

export interface ReadTask {
  source: FileSource;
  athlete: Athlete;
  answers: ImportAnswers;
  label?: ActivityLabel;
  /** The file is a Strava export's index. */
  isIndex?: boolean;
}

/** Plain data, since it crosses from a worker thread. */
export interface ReadResult {
  drafts: SessionDraft[];
  labels?: Map<string, ActivityLabel>;
  problem?: { code: ProblemCode; message: string };
}

const FORMATS = 'a FIT, GPX or TCX file, a ZIP of them, or a Strong or Hevy CSV export in UTF-8';
/** An export's two tables, its manifest and its lists of records. */
const PART_OF_EXPORT =
  /^"?session_id\W+date\b|^\{\s*"format": \d+,\s*"userId"|^\[\n\{.*"(athlete|owner|user)Id":/;
/** A device that has had no GPS fix counts from 1989. */
const EARLIEST_START_MS = Date.UTC(1991, 0);

function xmlReaderFor(root: string): XmlReader {
  if (root === 'gpx') return gpxReader();
  if (root === 'trainingcenterdatabase') return tcxReader();
  throw new ImportProblem('unknown_format', `This is a <${root.slice(0, 40)}> document, not ${FORMATS}.`);
}

function activityOf(recording: Recording, { answers, label }: ReadTask): DeviceActivity {
  if (recording.startMs < EARLIEST_START_MS)
    throw new ImportProblem('damaged_file', "This file has no real date: the device's clock was not set.");
  const activityType = recording.activityType ?? label?.activityType;
  const named = recording.sport === 'transition' ? 'triathlon' : recording.sport;
  const sport = named ?? sportNamed(label?.activityType) ?? answers.sport ?? (activityType && 'functional');
  if (!sport) throw new ImportProblem(IMPORT_QUESTIONS.sport, 'This file names no sport: choose one.');
  const lengthSec = Math.round(recording.durationSec || recording.elapsedSec || 0);
  return {
    ...recording,
    sport,
    activityType,
    title: label?.title || recording.title,
    notes: label?.notes || recording.notes,
    provider: 'file',
    externalId: `${new Date(recording.startMs).toISOString()}/${lengthSec}`,
  };
}

async function readActivities(file: OpenedFile, task: ReadTask): Promise<DeviceActivity[]> {
  const { head } = file;
  const text = new TextDecoder().decode(head).trimStart();
  const named = (recordings: Recording[]): DeviceActivity[] =>
    recordings.map((each) => activityOf(each, task));

  if (!text) throw new ImportProblem('empty_file', 'This file is empty.');
  if (head.toString('latin1', 8, 12) === '.FIT')
    return named(await readFit(await buffer(file.chunks(IMPORT_LIMITS.fitBytes))));
  if (text.startsWith('<')) return named(await readXml(file.chunks(IMPORT_LIMITS.xmlBytes), xmlReaderFor));
  if (startsAsZip(head))
    throw new ImportProblem(
      'unknown_format',
      'This ZIP is inside another archive. Unpack that one and import this.',
    );
  if (findHeader(text, isStravaHeader))
    throw new ImportProblem(
      'no_activity',
      'This is only the index of a Strava export. Import the whole ZIP.',
    );
  if (PART_OF_EXPORT.test(text))
    throw new ImportProblem(
      'no_activity',
      'This is only one file of a Multisport export. Import the whole ZIP.',
    );
  const isLog = findHeader(text, isLiftingHeader);
  const table = isLog && readDelimited(await buffer(file.chunks(IMPORT_LIMITS.csvBytes)), isLiftingHeader);
  if (table) return readLiftingLog(table, task.answers, task.athlete.timeZone);
  throw new ImportProblem('unknown_format', `This is not ${FORMATS}.`);
}

function soundDraft(activity: DeviceActivity, athlete: Athlete): SessionDraft {
  const draft = draftSession(activity, athlete);
  const fault = faultOfDraft(draft);
  if (!fault) return draft;
  throw new ImportProblem(
    'damaged_file',
    `The workout of ${draft.session.localDate} has an impossible value (${fault})`,
  );
}

async function readDrafts(task: ReadTask): Promise<ReadResult> {
  const file = await openFile(task.source);
  const draft = (activity: DeviceActivity): SessionDraft => soundDraft(activity, task.athlete);
  if (task.isIndex) {
    const table = readDelimited(await buffer(file.chunks(IMPORT_LIMITS.csvBytes)), isStravaHeader);
    const index = table && readStravaIndex(table);
    return { drafts: index?.typed.map(draft) ?? [], labels: index?.labels };
  }
  const activities = await readActivities(file, task);
  if (activities.length === 0) throw new ImportProblem('no_activity', 'This file holds no workout.');
  return { drafts: activities.map(draft) };
}

/** Tells a file's format by its content, since names lie, and reads it. */
export async function readFile(task: ReadTask): Promise<ReadResult> {
  try {
    return await readDrafts(task);
  } catch (error) {
    if (!(error instanceof ImportProblem)) throw error;
    return { drafts: [], problem: { code: error.code, message: error.message } };
  }
}
