export { Arrival as RouteFrame } from '@/components/ui/Arrival';

export const STACK_PRESENTATION = 'card';
