import { type DynamicModule, Module } from '@nestjs/common';
import { Database } from '../db/database';
import { Jobs } from '../jobs/jobs';
import { Clock } from './clock';
import { Mailer } from './mailer';
import { loadSecret, SECRET } from './secret';
import { SETTINGS, type Settings } from './settings';

/** All that the server takes from outside itself. */
export interface Surroundings {
  settings: Settings;
  database: Database;
  clock: Clock;
  mailer: Mailer;
}

@Module({})
export class CoreModule {
  static from({ settings, database, clock, mailer }: Surroundings): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: SECRET, useValue: loadSecret(settings) },
      { provide: Database, useValue: database },
      { provide: Clock, useValue: clock },
      { provide: Mailer, useValue: mailer },
      Jobs,
    ];
    return { module: CoreModule, global: true, providers, exports: providers };
  }
}
