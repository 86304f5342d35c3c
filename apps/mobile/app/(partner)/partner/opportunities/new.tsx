export { NewOpportunityScreen as default } from '@/features/partner/opportunities/OpportunityForm';
