import { mapSettingsSchema, type MapSettings } from '@multisport/shared/records';
import { Controller, Get, Inject, Module } from '@nestjs/common';
import { SETTINGS, type Settings } from '../core/settings';
import { Endpoint } from '../http/endpoint';

@Controller('map')
class MapController {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  @Get()
  @Endpoint({
    summary: 'The map style under a route replay, if the operator has set one',
    reply: mapSettingsSchema,
  })
  get(): MapSettings {
    return { styleUrl: this.settings.MAP_STYLE_URL };
  }
}

@Module({ controllers: [MapController] })
export class MapModule {}
