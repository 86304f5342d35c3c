export { EditOrganisationScreen as default } from '@/features/partner/OrganisationScreens';
