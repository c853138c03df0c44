export { TemplateScreen as default } from '@/features/workouts';
