export { AthleteScreen as default } from '@/features/coaching';
