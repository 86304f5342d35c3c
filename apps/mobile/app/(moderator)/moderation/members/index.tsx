export { MembersScreen as default } from '@/features/moderation/MembersScreen';
