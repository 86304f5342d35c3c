export { PathwaysScreen as default } from '@/features/pathways/PathwaysScreen';
