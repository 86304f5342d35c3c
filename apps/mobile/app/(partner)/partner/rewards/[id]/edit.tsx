export { EditRewardScreen as default } from '@/features/partner/rewards/RewardForm';
