import type { ImportReply, User } from '@multisport/shared/records';
import { Inject, Injectable } from '@nestjs/common';
import { Database } from '../db/database';
import type { FileSource } from '../imports/file-source';
import { RouteStore } from '../routes/route-store';
import { RecordStore } from '../sync/record-store';
import { ExportFiles } from './export-files';
import { Restoration } from './restoration';

/** Takes the uploads that are this app's own exports. */
@Injectable()
export class Restorer {
  constructor(
    @Inject(Database) private readonly database: Database,
    @Inject(RecordStore) private readonly records: RecordStore,
    @Inject(RouteStore) private readonly routes: RouteStore,
  ) {}

  async restore(user: User, files: readonly FileSource[], isPreview: boolean): Promise<ImportReply> {
    const stores = { db: this.database.db, records: this.records, routes: this.routes };
    return new Restoration(stores, await ExportFiles.open(files, user.id), user, isPreview).run();
  }
}
