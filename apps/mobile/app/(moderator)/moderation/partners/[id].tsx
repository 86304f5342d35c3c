export { PartnerScreen as default } from '@/features/moderation/PartnerScreen';
