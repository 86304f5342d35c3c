import { Logger } from '@nestjs/common';
import { listen } from './listen';
import { openProductionApp } from './production-app';
import { tuneHeap } from './tune-heap';

export async function run(): Promise<void> {
  tuneHeap();
  const port = await listen(await openProductionApp({ serving: true }));
  new Logger('Server').log({ message: 'listening', port });
}
