export { STARTER_WORKOUTS, startersFor, type StarterWorkout } from './workouts';
