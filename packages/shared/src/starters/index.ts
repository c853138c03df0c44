export { STARTER_WORKOUTS, type StarterWorkout } from './workouts';
