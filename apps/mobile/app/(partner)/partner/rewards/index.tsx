export { RewardsScreen as default } from '@/features/partner/rewards/RewardsScreen';
