export { BLOCK_NAMES } from './blocks';
export { formatBlocks, formatWorkout } from './format';
export { MAX_TEXT_CHARS, parseWorkout, type NotationOptions, type ParsedWorkout } from './parse';
export type { NotationProblem } from './problems';
export { isWayToMove } from './settle-step';
export { NOTATION_EXAMPLES } from './examples';
export { NotationMemory } from './memory';
