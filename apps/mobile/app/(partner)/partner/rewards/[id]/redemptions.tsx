export { RedemptionsScreen as default } from '@/features/partner/rewards/RedemptionsScreen';
