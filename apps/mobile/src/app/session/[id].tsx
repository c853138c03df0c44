export { SessionScreen as default } from '@/features/log';
