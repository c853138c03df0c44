export { byLevel, settingFor, type Recipe, type Setting } from './recipe';
export { RUN_WALK_RUNGS } from './run-and-ride';
export * from './write';
export { fromTheLog } from './loads';
