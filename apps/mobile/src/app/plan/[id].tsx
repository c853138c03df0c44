export { PlanScreen as default } from '@/features/calendar';
