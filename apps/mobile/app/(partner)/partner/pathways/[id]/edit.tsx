export { EditPathwayScreen as default } from '@/features/partner/pathways/PathwayForm';
