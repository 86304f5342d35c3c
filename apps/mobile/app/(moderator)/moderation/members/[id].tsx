export { MemberScreen as default } from '@/features/moderation/MemberScreen';
