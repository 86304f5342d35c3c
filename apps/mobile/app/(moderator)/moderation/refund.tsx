export { RefundScreen as default } from '@/features/counter/RefundScreen';
