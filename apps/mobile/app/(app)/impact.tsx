export { ImpactScreen as default } from '@/features/impact/ImpactScreen';
