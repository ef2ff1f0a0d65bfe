import { Module } from '@nestjs/common';
import { BatteriesModule } from '../batteries/batteries.module';
import { KeyfobsModule } from '../keyfobs/keyfobs.module';
import { MetricsModule } from '../metrics/metrics.module';
import { VehiclesModule } from '../vehicles/vehicles.module';
import { CommandAnswersService } from './commandAnswers.service';
import { CommandLifecycleService } from './commandLifecycle.service';
import { CommandsController } from './commands.controller';
import { CommandsDispatcher } from './commands.dispatcher';
import { CommandsRepository } from './commands.repository';
import { CommandsService } from './commands.service';
import { IssueBatteryType } from './types/issueBattery.type';
import { ProvisionKeyfobType } from './types/provisionKeyfob.type';
import { UnlockBatteryType } from './types/unlockBattery.type';

@Module({
  imports: [BatteriesModule, KeyfobsModule, MetricsModule, VehiclesModule],
  controllers: [CommandsController],
  providers: [
    CommandsDispatcher,
    CommandsRepository,
    CommandsService,
    CommandAnswersService,
    CommandLifecycleService,
    IssueBatteryType,
    ProvisionKeyfobType,
    UnlockBatteryType,
  ],
  exports: [CommandAnswersService],
})
export class CommandsModule {}
