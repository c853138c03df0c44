export { SummaryScreen as default } from '@/features/player';
