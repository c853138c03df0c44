export { PaywallScreen as default } from '@/features/billing';
