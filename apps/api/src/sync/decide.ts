import { type Collection, COLLECTIONS, describeFault, type PlannedWorkout } from '@multisport/shared/records';
import { sessionDate } from '@multisport/shared/training';
import { cleanFields } from './clean-json';
import { applyAthleteEdit, applyCoachEdit } from './plan-ownership';
import {
  type Author,
  type Fields,
  Refused,
  type Stamp,
  type Stamps,
  updatedAtOf,
  type Version,
} from './version';

export interface Edit {
  collection: Collection;
  id: string;
  /** Read only from a device. */
  updatedAt?: number;
  /** Absent to delete. */
  data?: object;
}

export interface WriteContext {
  ownerId: string;
  author: Author;
  nowMs: number;
  timeZone: string | undefined;
}

const SERVER_FIELDS: Partial<Record<Collection, string[]>> = {
  user: ['email', 'tier', 'trialEndsAt', 'createdAt'],
  plannedWorkout: ['assignedBy'],
};
const REMEMBERED_CAPS = 50;
const NEVER_EDITED: Stamp = [0, ''];

function checkDeviceMayWrite(edit: Edit, stored: Version | undefined, ownerId: string): void {
  const forbid = (message: string): never => {
    throw new Refused('forbidden', message);
  };
  if (!COLLECTIONS[edit.collection].ownerField) forbid(`Only the server writes ${edit.collection} records.`);
  if (edit.collection === 'user' && edit.id !== ownerId) forbid('You can change only your own profile.');
  if (edit.collection === 'user' && !edit.data) forbid('To remove your profile, delete the account.');
  if (edit.collection === 'comment' && stored?.data && stored.data.authorId !== ownerId) {
    forbid('Only its author can change a comment.');
  }
  if (stored?.stamps.planner === undefined) return;
  if (!stored.data) forbid('Your coach has removed this workout.');
  if (!edit.data) forbid('Only your coach can remove this workout. You can skip it.');
}

/** Last writer wins. Gives nothing for a retry. */
function stampDeviceEdit(sent: Stamp, stored: Stamps | undefined, nowMs: number): Stamps | undefined {
  const [sentMs, deviceId] = sent;
  const earlierCap = stored?.capped?.find((cap) => cap[0] === sentMs && cap[2] === deviceId);
  // The cap never falls on the stored stamp, or two edits in one millisecond would tie.
  const atMs = earlierCap?.[1] ?? Math.min(sentMs, Math.max(nowMs, (stored?.edit[0] ?? 0) + 1));
  if (stored) {
    const [storedMs, storedDeviceId] = stored.edit;
    if (atMs === storedMs && deviceId === storedDeviceId) return undefined;
    if (atMs < storedMs || (atMs === storedMs && deviceId < storedDeviceId)) {
      throw new Refused('stale', 'A later change to this record is already stored.');
    }
  }
  const stamps: Stamps = { ...stored, edit: [atMs, deviceId] };
  if (atMs < sentMs)
    stamps.capped = [...(stored?.capped ?? []).slice(1 - REMEMBERED_CAPS), [sentMs, atMs, deviceId]];
  return stamps;
}

function stampServerEdit(edit: Edit, stored: Version | undefined, context: WriteContext): Stamps {
  const { author, nowMs } = context;
  const stamps = stored?.stamps ?? { edit: NEVER_EDITED };
  const atMs = Math.max(nowMs, updatedAtOf(stamps) + 1);
  const isPlan = edit.collection === 'plannedWorkout';
  if (isPlan && author.kind === 'coach') {
    if (stored?.data && stored.data.assignedBy !== author.coachId) {
      throw new Refused('forbidden', 'Only the one who planned a workout can change it.');
    }
    return { ...stamps, planner: atMs };
  }
  const isAssigned = isPlan && ((edit.data ?? stored?.data) as Fields | undefined)?.assignedBy !== undefined;
  if (author.kind === 'derived') {
    const updatedAt = updatedAtOf(stamps);
    if (isAssigned) return { planner: updatedAt, ...stamps };
    return stamps.planner === undefined ? stamps : { ...stamps, edit: [updatedAt, ''], planner: undefined };
  }
  return isAssigned ? { ...stamps, planner: atMs } : { ...stamps, edit: [atMs, ''], planner: undefined };
}

/** The record as sent, but for the fields that are not its author's to set. */
function acceptFields(edit: Edit, sent: object, stored: Fields | undefined, context: WriteContext): Fields {
  const { author, ownerId } = context;
  const { schema, ownerField } = COLLECTIONS[edit.collection];
  const data = cleanFields(sent);
  data.id = edit.id;
  if (ownerField) data[ownerField] = ownerId;
  if (author.kind === 'device') {
    for (const field of SERVER_FIELDS[edit.collection] ?? []) data[field] = stored?.[field];
    if (edit.collection === 'comment') data.authorId = ownerId;
  }
  const fault = describeFault(schema, data);
  if (fault) throw new Refused('invalid', fault);

  if (edit.collection === 'session')
    data.localDate = sessionDate(data as { startAt: string }, context.timeZone);
  if (edit.collection !== 'plannedWorkout') return data;
  const [storedPlan, sentPlan] = [stored as PlannedWorkout | undefined, data as PlannedWorkout];
  if (author.kind === 'coach') return applyCoachEdit(storedPlan, { ...sentPlan, assignedBy: author.coachId });
  return author.kind === 'device' && storedPlan?.assignedBy ? applyAthleteEdit(storedPlan, sentPlan) : data;
}

/** The version that an edit leads to, or nothing for a retry. Throws `Refused`. */
export function decide(edit: Edit, stored: Version | undefined, context: WriteContext): Version | undefined {
  const { author } = context;
  if (author.kind === 'device') checkDeviceMayWrite(edit, stored, context.ownerId);
  const data = edit.data && acceptFields(edit, edit.data, stored?.data, context);
  const stamps =
    author.kind === 'device'
      ? stampDeviceEdit([edit.updatedAt ?? 0, author.deviceId], stored?.stamps, context.nowMs)
      : stampServerEdit(edit, stored, context);
  return stamps && { collection: edit.collection, id: edit.id, stamps, data };
}
