import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { AccountsController } from './accounts.controller';
import { ProfileService } from './profile.service';

@Module({
  imports: [AuthModule],
  controllers: [AccountsController],
  providers: [ProfileService],
  exports: [ProfileService],
})
export class AccountsModule {}
