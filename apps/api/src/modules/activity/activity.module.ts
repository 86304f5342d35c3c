import { Module } from '@nestjs/common';
import { ActivityAnnouncer } from './activity-announcer';
import { ActivityRecorder } from './activity-recorder';
import { SocialChanges } from './social-changes';

const providers = [ActivityAnnouncer, ActivityRecorder, SocialChanges];

@Module({ providers, exports: providers })
export class ActivityModule {}
