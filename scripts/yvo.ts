import { launch } from './launch';

export const run = (args: string[]) => void launch(args);
