import { figureAt, type Drawing } from './drawing';
import type { SolvedLimb } from './limb';
import { soleHeightCm, type Leg, type Skeleton } from './skeleton';
import { cross, degreesBetween, dot, heading } from './vector';

const MOST_DEGREES = { elbow: 163, knee: 160, hipExtension: 50, dorsiflexion: 52, plantarflexion: 85 };
const MOST_MISS_CM = { keyPose: 1.5, moving: 5 };
const MOST_SINK_CM = 3;

function hingeFaults(limb: SolvedLimb): string[] {
  const name = limb.part === 'arm' ? 'elbow' : 'knee';
  const [upper, lower] = [heading(limb.root, limb.joint), heading(limb.joint, limb.end)];
  const degrees = degreesBetween(upper, lower);
  const flexion = dot(cross(upper, lower), limb.right) * (limb.part === 'arm' ? 1 : -1);
  // An arm held out to the side turns in its socket, so its elbow may rightly point any way.
  const turnsFreely = limb.part === 'arm' && Math.abs(dot(upper, limb.right)) > 0.25;
  return [
    ...(degrees > MOST_DEGREES[name] ? [`${name} folded to ${degrees.toFixed(0)}°`] : []),
    ...(flexion < -0.15 && !turnsFreely ? [`${name} bent backwards`] : []),
  ];
}

function legFaults(leg: Leg, { pelvis }: Skeleton): string[] {
  const thigh = heading(leg.root, leg.joint);
  const extension = 90 - degreesBetween(thigh, pelvis.front);
  const ankle = 90 - degreesBetween(heading(leg.joint, leg.end), leg.toe);
  return [
    ...(-extension > MOST_DEGREES.hipExtension ? [`hip extended to ${(-extension).toFixed(0)}°`] : []),
    ...(ankle > MOST_DEGREES.plantarflexion || -ankle > MOST_DEGREES.dorsiflexion
      ? [`ankle at ${ankle.toFixed(0)}°`]
      : []),
  ];
}

function lowestPointCm({ hip, collar, head, arms, legs }: Skeleton): number {
  const joints = [...arms, ...legs].flatMap(({ joint, end }) => [joint[1] - 4, end[1] - 3]);
  return Math.min(hip[1] - 9, collar[1] - 9, head[1] - 9, ...joints, ...legs.map(soleHeightCm));
}

function figureFaults(figure: Skeleton, mostMissCm: number, water = false): string[] {
  const limbs = [...figure.arms, ...figure.legs];
  const sunkCm = water ? 0 : -lowestPointCm(figure);
  return [
    ...limbs.flatMap(hingeFaults),
    ...figure.legs.flatMap((leg) => legFaults(leg, figure)),
    ...limbs
      .filter(({ missCm }) => missCm > mostMissCm)
      .map(({ part, missCm }) => `${part} ${missCm.toFixed(0)} cm short`),
    ...(sunkCm > MOST_SINK_CM + mostMissCm - MOST_MISS_CM.keyPose
      ? [`${sunkCm.toFixed(0)} cm under the floor`]
      : []),
  ];
}

/** What a body could not do, in the key poses and on the way between them. */
export function faultsOf(drawing: Drawing): string[] {
  const places = Array.from({ length: drawing.poses.length * 4 - 3 }, (_, step) => step / 4);
  return places.flatMap((place) => {
    const mostMissCm = MOST_MISS_CM[Number.isInteger(place) ? 'keyPose' : 'moving'];
    return [...new Set(figureFaults(figureAt(drawing, place), mostMissCm, drawing.water))].map(
      (fault) => `${place}: ${fault}`,
    );
  });
}
