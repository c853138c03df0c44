export { RecoveryScreen as default } from '@/features/recovery';
