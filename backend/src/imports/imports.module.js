import { Module } from '@nestjs/common';
import { BatteriesModule } from '../batteries/batteries.module';
import { VehiclesModule } from '../vehicles/vehicles.module';
import { WalletModule } from '../wallet/wallet.module';
import { ImportsRepository } from './imports.repository';
import { IMPORTERS, ImportsService } from './imports.service';
import { ReferencesRepository } from './references.repository';

@Module({
  imports: [BatteriesModule, VehiclesModule, WalletModule],
  providers: [
    ImportsRepository,
    ImportsService,
    ReferencesRepository,
    ...Object.values(IMPORTERS),
  ],
})
export class ImportsModule {}
