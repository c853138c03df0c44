export { CueSettingsScreen as default } from '@/features/player';
