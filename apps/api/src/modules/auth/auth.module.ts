import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { CodeSender } from './code-sender';
import { CodesService } from './codes.service';
import { SessionsService } from './sessions.service';
import { SocketGateway } from './socket.gateway';

@Module({
  controllers: [AuthController],
  providers: [
    AuthService,
    CodesService,
    CodeSender,
    SessionsService,
    SocketGateway,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [AuthService, SessionsService, CodeSender],
})
export class AuthModule {}
