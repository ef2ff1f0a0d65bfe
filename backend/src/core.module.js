import { Dependencies, Global, Module } from '@nestjs/common';
import { Scheduler } from './background/scheduler';
import {
  BATTERY_BACKEND,
  LOGGER,
  MAILER,
  PHOTO_STORE,
  SETTINGS,
  SMS_SENDER,
} from './config/tokens';
import { Database } from './database/database';

/** Provides settings, adapters, the database and the scheduler to every feature module. */
@Global()
@Module({})
@Dependencies(Scheduler, Database)
export class CoreModule {
  static register({ settings, logger, adapters = {} }) {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: LOGGER, useValue: logger },
      { provide: BATTERY_BACKEND, useValue: adapters.batteryBackend ?? null },
      { provide: MAILER, useValue: adapters.mailer ?? null },
      { provide: SMS_SENDER, useValue: adapters.smsSender ?? null },
      { provide: PHOTO_STORE, useValue: adapters.photoStore ?? null },
      Database,
      Scheduler,
    ];
    return { module: CoreModule, providers, exports: providers };
  }

  constructor(scheduler, database) {
    this.scheduler = scheduler;
    this.database = database;
  }

  async onApplicationShutdown() {
    await this.scheduler.stop();
    await this.database.close();
  }
}
