export { NewPathwayScreen as default } from '@/features/partner/pathways/PathwayForm';
