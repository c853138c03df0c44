import { Global, Module } from '@nestjs/common';
import { AccountController } from './account.controller';
import { Eraser } from './eraser';
import { Exporter } from './exporter';
import { Restorer } from './restorer';

@Global()
@Module({ controllers: [AccountController], providers: [Eraser, Exporter, Restorer], exports: [Restorer] })
export class AccountModule {}
