export { OpportunityScreen as default } from '@/features/opportunity/OpportunityScreen';
