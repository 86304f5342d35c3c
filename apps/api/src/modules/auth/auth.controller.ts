import { Body, Controller, HttpCode, Ip, Post, Req } from '@nestjs/common';
import type { RevokeReply, VerifyReply } from '@yvo/contract';
import { Access, type SignedInRequest } from '../../common/access';
import { AuthService } from './auth.service';
import { CodeDto, RevokeDto, VerifyDto } from './dto/auth.dto';
import { SessionsService } from './sessions.service';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('code')
  @Access('public')
  @HttpCode(200)
  async sendCode(@Body() body: CodeDto, @Ip() address: string) {
    await this.auth.sendCode(body, address);
    return { sent: true };
  }

  @Post('verify')
  @Access('public')
  @HttpCode(200)
  signIn(@Body() body: VerifyDto): Promise<VerifyReply> {
    return this.auth.signIn(body);
  }

  @Post('sign-out')
  @Access('account')
  @HttpCode(204)
  signOut(@Req() request: SignedInRequest): Promise<void> {
    return this.sessions.end(request.tokenHash);
  }

  // Public, because the device has erased the token itself.
  @Post('revoke')
  @Access('public')
  @HttpCode(200)
  revoke(@Body() { tokenHash }: RevokeDto): Promise<RevokeReply> {
    return this.sessions.revoke(Buffer.from(tokenHash, 'hex'));
  }
}
