export { PlanWeekScreen as default } from '@/features/assistant';
