export { OwnRewardScreen as default } from '@/features/partner/rewards/OwnRewardScreen';
