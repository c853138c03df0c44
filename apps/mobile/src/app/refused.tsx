export { RefusedScreen as default } from '@/features/shell';
