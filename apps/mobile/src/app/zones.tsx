export { ZonesScreen as default } from '@/features/thresholds';
