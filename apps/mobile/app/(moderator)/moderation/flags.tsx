export { FlagsScreen as default } from '@/features/moderation/CaseScreens';
