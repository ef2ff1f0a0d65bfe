import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, DiscoveryModule } from '@nestjs/core';
import { AuditModule } from './audit/audit.module';
import { AccessGuard } from './auth/access.guard';
import { AuthModule } from './auth/auth.module';
import { BatteriesModule } from './batteries/batteries.module';
import { CommandsModule } from './commands/commands.module';
import { CoreModule } from './core.module';
import { EventsModule } from './events/events.module';
import { HealthModule } from './health/health.module';
import { ProblemFilter } from './http/problem.filter';
import { IssuesModule } from './issues/issues.module';
import { KeyfobsModule } from './keyfobs/keyfobs.module';
import { KeysModule } from './keys/keys.module';
import { MetricsModule } from './metrics/metrics.module';
import { PartnersModule } from './partners/partners.module';
import { PhotosModule } from './photos/photos.module';
import { SearchModule } from './search/search.module';
import { StaffModule } from './staff/staff.module';
import { VehiclesModule } from './vehicles/vehicles.module';
import { WalletModule } from './wallet/wallet.module';

@Module({
  imports: [
    DiscoveryModule,
    HealthModule,
    MetricsModule,
    AuthModule,
    KeysModule,
    StaffModule,
    SearchModule,
    VehiclesModule,
    WalletModule,
    BatteriesModule,
    KeyfobsModule,
    CommandsModule,
    PhotosModule,
    IssuesModule,
    AuditModule,
    EventsModule,
    PartnersModule,
  ],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_FILTER, useClass: ProblemFilter },
  ],
})
export class AppModule {
  static register(dependencies) {
    return { module: AppModule, imports: [CoreModule.register(dependencies)] };
  }
}
