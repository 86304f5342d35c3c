export { OwnOpportunityScreen as default } from '@/features/partner/opportunities/OwnOpportunityScreen';
