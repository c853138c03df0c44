export { DeleteScreen as default } from '@/features/account';
