import type { OpportunityContent } from './opportunity';

type OptionalContent = 'capacity' | 'checkInRadiusM';

/** `POST /partner/opportunities`. A PATCH takes any part of it. */
export type OpportunityInput = Omit<OpportunityContent, OptionalContent> &
  Partial<Pick<OpportunityContent, OptionalContent>>;
