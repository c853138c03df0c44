import { Global, Module } from '@nestjs/common';
import { RouteStore } from './route-store';
import { RoutesController } from './routes.controller';

@Global()
@Module({ controllers: [RoutesController], providers: [RouteStore], exports: [RouteStore] })
export class RoutesModule {}
