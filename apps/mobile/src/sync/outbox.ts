import { device } from './device';

export const { enqueue, onRejected } = device;
