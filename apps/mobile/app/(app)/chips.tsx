export { ChipsScreen as default } from '@/features/chips/ChipsScreen';
