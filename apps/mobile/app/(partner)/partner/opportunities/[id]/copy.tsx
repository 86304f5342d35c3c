export { CopyOpportunityScreen as default } from '@/features/partner/opportunities/OpportunityForm';
