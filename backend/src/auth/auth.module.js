import { Module } from '@nestjs/common';
import { StaffModule } from '../staff/staff.module';
import { AuthController } from './auth.controller';
import { PasswordsService } from './passwords.service';
import { RateLimitsRepository } from './rateLimits.repository';
import { RateLimitsService } from './rateLimits.service';
import { SessionsRepository } from './sessions.repository';
import { SessionsService } from './sessions.service';
import { TokensService } from './tokens.service';

@Module({
  imports: [StaffModule],
  controllers: [AuthController],
  providers: [
    PasswordsService,
    RateLimitsRepository,
    RateLimitsService,
    SessionsRepository,
    SessionsService,
    TokensService,
  ],
  exports: [SessionsService],
})
export class AuthModule {}
