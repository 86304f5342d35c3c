import { Global, Module } from '@nestjs/common';
import { LiveUpdates } from './live-updates';

@Global()
@Module({ providers: [LiveUpdates], exports: [LiveUpdates] })
export class RealtimeModule {}
