export { OrganisationScreen as default } from '@/features/partner/OrganisationScreens';
