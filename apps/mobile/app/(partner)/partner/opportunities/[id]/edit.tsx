export { EditOpportunityScreen as default } from '@/features/partner/opportunities/OpportunityForm';
