export { PathwayScreen as default } from '@/features/pathways/PathwayScreen';
