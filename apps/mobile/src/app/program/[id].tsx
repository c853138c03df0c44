export { ProgramScreen as default } from '@/features/workouts';
