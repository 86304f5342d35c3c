import { withProductionApp } from './production-app';

export const run = () =>
  withProductionApp(async () => console.log('The database is up to date.'));
