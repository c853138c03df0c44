export { RosterScreen as default } from '@/features/coaching';
