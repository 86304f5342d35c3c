import { device } from './device';

export const { start: startApp, signIn, signOut } = device;
