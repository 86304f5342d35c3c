import { Logger } from '@nestjs/common';
import { listen } from './listen';
import { openProductionApp } from './production-app';

export async function run(): Promise<void> {
  const port = await listen(await openProductionApp({ serving: true }));
  new Logger('Server').log({ message: 'listening', port });
}
