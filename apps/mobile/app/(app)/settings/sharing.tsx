export { SharingScreen as default } from '@/features/friends/SharingScreen';
