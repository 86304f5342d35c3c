import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Ip,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import type { HandleSuggestion, Me } from '@yvo/contract';
import { Access, Caller, type Account } from '../../common/access';
import { AuthService } from '../auth/auth.service';
import { CodeDto, VerifyDto } from '../auth/dto/auth.dto';
import { DeletionService } from './deletion.service';
import { ProfileDto, SettingsDto, SuggestionDto } from './dto/account.dto';
import { ProfileService } from './profile.service';

@Controller()
@Access('account')
export class AccountsController {
  constructor(
    private readonly profiles: ProfileService,
    private readonly auth: AuthService,
    private readonly deletion: DeletionService,
  ) {}

  @Get('me')
  read(@Caller() { id }: Account): Promise<Me> {
    return this.profiles.read(id);
  }

  @Delete('me')
  delete(@Caller() { id }: Account): Promise<Me> {
    return this.deletion.delete(id);
  }

  @Put('me/profile')
  saveProfile(
    @Caller() { id }: Account,
    @Body() body: ProfileDto,
  ): Promise<Me> {
    return this.profiles.saveProfile(id, body);
  }

  @Patch('me/settings')
  saveSettings(
    @Caller() { id }: Account,
    @Body() body: SettingsDto,
  ): Promise<Me> {
    return this.profiles.saveSettings(id, body);
  }

  @Post('me/contact/code')
  @HttpCode(200)
  async sendContactCode(
    @Caller() { id }: Account,
    @Body() body: CodeDto,
    @Ip() address: string,
  ) {
    await this.auth.sendCode(body, address, id);
    return { sent: true };
  }

  @Post('me/contact/verify')
  @HttpCode(200)
  async changeContact(
    @Caller() { id }: Account,
    @Body() body: VerifyDto,
  ): Promise<Me> {
    await this.auth.changeContact(id, body);
    return this.profiles.read(id);
  }

  @Get('handles/suggestion')
  suggestHandle(@Query() { name }: SuggestionDto): Promise<HandleSuggestion> {
    return this.profiles.suggestHandle(name);
  }
}
