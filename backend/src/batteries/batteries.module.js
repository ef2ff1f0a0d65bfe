import { Module } from '@nestjs/common';
import { NoticesModule } from '../notices/notices.module';
import { VehiclesModule } from '../vehicles/vehicles.module';
import { BatteriesController } from './batteries.controller';
import { BatteriesRepository } from './batteries.repository';
import { BatteriesService } from './batteries.service';
import { BatteryEventsService } from './batteryEvents.service';

@Module({
  imports: [NoticesModule, VehiclesModule],
  controllers: [BatteriesController],
  providers: [BatteriesRepository, BatteriesService, BatteryEventsService],
  exports: [BatteriesRepository, BatteryEventsService],
})
export class BatteriesModule {}
