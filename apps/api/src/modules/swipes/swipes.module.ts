import { Module } from '@nestjs/common';
import { ActivityModule } from '../activity/activity.module';
import { SwipesService } from './swipes.service';

@Module({
  imports: [ActivityModule],
  providers: [SwipesService],
  exports: [SwipesService],
})
export class SwipesModule {}
