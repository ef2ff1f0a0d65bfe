import { Module } from '@nestjs/common';
import { PasswordCodesRepository } from './passwordCodes.repository';
import { PasswordCodesService } from './passwordCodes.service';
import { StaffController } from './staff.controller';
import { StaffRepository } from './staff.repository';
import { StaffService } from './staff.service';

@Module({
  controllers: [StaffController],
  providers: [
    PasswordCodesRepository,
    PasswordCodesService,
    StaffRepository,
    StaffService,
  ],
  exports: [PasswordCodesService, StaffRepository],
})
export class StaffModule {}
