import { BONES_CM, type Bend, type Limb } from './pose';
import {
  FORWARD,
  RIGHT,
  between,
  clamp,
  cosDeg,
  cross,
  gap,
  heading,
  mix,
  plus,
  rotated,
  scaled,
  sinDeg,
  squareTo,
  unit,
  type Vec,
} from './vector';

export interface Socket {
  part: 'arm' | 'leg';
  /** 1 is the right side. */
  side: 1 | -1;
  root: Vec;
  /** The trunk's axis through both shoulders or both hips. */
  right: Vec;
}

export interface SolvedLimb extends Socket {
  joint: Vec;
  end: Vec;
  /** The axis of the elbow or knee. It points to the figure's right in a plain bend. */
  hinge: Vec;
  /** How far a pinned end falls short of its place. */
  missCm: number;
}

const lengthsOf = ({ part }: Socket): [number, number] =>
  part === 'arm' ? [BONES_CM.upperArm, BONES_CM.forearm] : [BONES_CM.thigh, BONES_CM.shin];
const onSide = (a: Vec, side: number): Vec => [a[0], a[1], a[2] * side];
const flexionSign = ({ part }: Socket): number => (part === 'arm' ? 1 : -1);

function finish(socket: Socket, joint: Vec, end: Vec, missCm = 0): SolvedLimb {
  const bent = cross(heading(socket.root, joint), heading(joint, end));
  return {
    ...socket,
    joint,
    end,
    missCm,
    hinge: unit(plus(scaled(bent, flexionSign(socket)), socket.right, 0.05)),
  };
}

function jointDirection(socket: Socket, target: Vec, bend: Bend): Vec {
  if (typeof bend !== 'number') return unit(onSide(bend, socket.side));
  const plain = unit(scaled(cross(heading(socket.root, target), socket.right), flexionSign(socket)));
  return plus(scaled(plain, cosDeg(bend)), socket.right, socket.side * sinDeg(bend));
}

/** Two-bone inverse kinematics. The bones keep their lengths, so a target out of reach is missed. */
function reachFor(socket: Socket, target: Vec, toward: Vec, pinned: boolean): SolvedLimb {
  const [upper, lower] = lengthsOf(socket);
  const axis = heading(socket.root, target);
  const reach = clamp(gap(socket.root, target), 2, upper + lower);
  const along = (upper ** 2 - lower ** 2 + reach ** 2) / (2 * reach);
  const aside = Math.sqrt(Math.max(0, upper ** 2 - along ** 2));
  const end = plus(socket.root, axis, reach);
  return finish(
    socket,
    plus(plus(socket.root, axis, along), squareTo(axis, toward), aside),
    end,
    pinned ? gap(end, target) : 0,
  );
}

function swingTo(
  socket: Socket,
  [upper = 0, lower = 0, upperOut = 0, lowerOut = 0]: readonly number[],
): SolvedLimb {
  const direction = (angle: number, out: number): Vec => [
    sinDeg(angle) * cosDeg(out),
    -cosDeg(angle) * cosDeg(out),
    sinDeg(out) * socket.side,
  ];
  const [upperCm, lowerCm] = lengthsOf(socket);
  const joint = plus(socket.root, direction(upper, upperOut), upperCm);
  return finish(socket, joint, plus(joint, direction(lower, lowerOut), lowerCm));
}

function targetOf(socket: Socket, limb: Limb): Vec {
  if (limb.kind === 'swung') return swingTo(socket, limb.angles).end;
  return limb.kind === 'pinned'
    ? onSide(limb.target, socket.side)
    : plus(socket.root, onSide(limb.target, socket.side));
}

function bendOf(socket: Socket, limb: Limb, target: Vec): Vec {
  if (limb.kind !== 'swung') return jointDirection(socket, target, limb.bend);
  return jointDirection({ ...socket, right: swingTo(socket, limb.angles).hinge }, target, 0);
}

/** The limb `share` of the way from one key pose to the next. Swung limbs move in arcs, all others in lines. */
export function solveLimb(socket: Socket, from: Limb, to: Limb, share: number): SolvedLimb {
  if (from.kind === 'swung' && to.kind === 'swung') {
    return swingTo(
      socket,
      from.angles.map((angle, index) => mix(angle, to.angles[index] ?? angle, share)),
    );
  }
  const target = between(targetOf(socket, from), targetOf(socket, to), share);
  const toward = between(bendOf(socket, from, target), bendOf(socket, to, target), share);
  const pinned = from.kind === 'pinned' && (share === 0 || to.kind === 'pinned');
  return reachFor(socket, target, toward, pinned);
}

/** Where the toes point and which way is up for the foot. */
export function footAxes(leg: SolvedLimb, from: Limb, to: Limb, share: number): { toe: Vec; instep: Vec } {
  const axesOf = ({ footPitch, point = 12 }: Limb): [Vec, Vec] => {
    if (footPitch === undefined) {
      const shin = heading(leg.joint, leg.end);
      const hinge = squareTo(shin, leg.hinge);
      return [rotated(cross(hinge, shin), hinge, -point), hinge];
    }
    const toeOut = clamp(Math.abs(leg.end[2] - leg.root[2]) * 1.2, 0, 35) * cosDeg(footPitch) * -leg.side;
    const turnOut = (a: Vec): Vec => rotated(a, [0, 1, 0], toeOut);
    return [turnOut(rotated(FORWARD, RIGHT, -footPitch)), turnOut(RIGHT)];
  };
  const [[fromToe, fromAcross], [toToe, toAcross]] = [axesOf(from), axesOf(to)];
  const toe = unit(between(fromToe, toToe, share));
  return { toe, instep: unit(cross(between(fromAcross, toAcross, share), toe)) };
}
