export { AthleteReplayScreen as default } from '@/features/coaching';
