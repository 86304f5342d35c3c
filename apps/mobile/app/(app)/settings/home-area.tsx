export { HomeAreaScreen as default } from '@/features/profile/EditScreens';
