export { ConsoleScreen as default } from '@/features/partner/ConsoleScreen';
