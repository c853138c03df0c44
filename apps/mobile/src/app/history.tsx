export { HistoryScreen as default } from '@/features/log';
