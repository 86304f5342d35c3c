export { OwnPathwaysScreen as default } from '@/features/partner/pathways/PathwayScreens';
