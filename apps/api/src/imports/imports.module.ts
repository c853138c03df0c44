import { Global, Module } from '@nestjs/common';
import { ActivityStore } from './activity-store';
import { FileReader } from './file-reader';
import { Importer } from './importer';
import { ImportsController } from './imports.controller';

@Global()
@Module({
  controllers: [ImportsController],
  providers: [ActivityStore, FileReader, Importer],
  exports: [ActivityStore],
})
export class ImportsModule {}
