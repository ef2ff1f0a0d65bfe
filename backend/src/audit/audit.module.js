import { Module } from '@nestjs/common';
import { AuditController } from './audit.controller';
import { AuditRepository } from './audit.repository';
import { AuditService } from './audit.service';
import { ChainVerificationService } from './chainVerification.service';
import { HeadMailService } from './headMail.service';
import { SealsRepository } from './seals.repository';
import { SealsService } from './seals.service';

@Module({
  controllers: [AuditController],
  providers: [
    AuditRepository,
    AuditService,
    SealsRepository,
    SealsService,
    ChainVerificationService,
    HeadMailService,
  ],
})
export class AuditModule {}
