export { WorkoutsScreen as default } from '@/features/workouts';
