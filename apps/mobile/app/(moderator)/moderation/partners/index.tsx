export { PartnersScreen as default } from '@/features/moderation/PartnersScreen';
