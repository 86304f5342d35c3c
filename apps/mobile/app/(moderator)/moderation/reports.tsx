export { ReportsScreen as default } from '@/features/moderation/CaseScreens';
