export { OpportunitiesScreen as default } from '@/features/partner/opportunities/OpportunitiesScreen';
