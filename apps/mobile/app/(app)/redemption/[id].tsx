export { RedemptionScreen as default } from '@/features/redemption/RedemptionScreen';
