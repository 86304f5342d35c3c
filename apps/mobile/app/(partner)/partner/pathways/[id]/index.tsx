export { OwnPathwayScreen as default } from '@/features/partner/pathways/PathwayScreens';
