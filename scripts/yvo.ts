import { launch } from './launch';

export const run = (args: string[]) => launch(args);
