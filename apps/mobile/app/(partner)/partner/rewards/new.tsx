export { NewRewardScreen as default } from '@/features/partner/rewards/RewardForm';
