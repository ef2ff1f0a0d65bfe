import { Module } from '@nestjs/common';
import { BatteriesModule } from '../batteries/batteries.module';
import { CommandsModule } from '../commands/commands.module';
import { KeyfobsModule } from '../keyfobs/keyfobs.module';
import { MetricsModule } from '../metrics/metrics.module';
import { WalletModule } from '../wallet/wallet.module';
import { EventsController } from './events.controller';
import { EventsService } from './events.service';

@Module({
  imports: [
    BatteriesModule,
    CommandsModule,
    KeyfobsModule,
    MetricsModule,
    WalletModule,
  ],
  controllers: [EventsController],
  providers: [EventsService],
})
export class EventsModule {}
