import type { Readable } from 'node:stream';
import { importQuerySchema, importReplySchema, type ImportReply } from '@multisport/shared/records';
import { Body, Controller, Headers, Inject, Post, Query, type StreamableFile } from '@nestjs/common';
import { ApiError } from '../http/api-error';
import { Endpoint, UserId } from '../http/endpoint';
import { RecordStore } from '../sync/record-store';
import { ImportProblem } from './import-problem';
import { Importer, type ImportRequest } from './importer';
import { replyWhenDone } from './slow-reply';
import { receiveUpload } from './upload';

function refuse(error: unknown): never {
  if (!(error instanceof ImportProblem)) throw error;
  throw new ApiError(error.code === 'too_large' ? 413 : 422, error.code, error.message);
}

@Controller('imports')
export class ImportsController {
  constructor(
    @Inject(Importer) private readonly importer: Importer,
    @Inject(RecordStore) private readonly store: RecordStore,
  ) {}

  @Post()
  @Endpoint({
    summary:
      'Import a FIT, GPX or TCX file, gzipped or many in a ZIP, a Strong or Hevy CSV, or an account export',
    query: importQuerySchema,
    body: 'bytes',
    reply: importReplySchema,
  })
  async import(
    @UserId() userId: string,
    @Query() request: ImportRequest,
    @Headers('content-length') declaredBytes: string | undefined,
    @Body() body: Readable,
  ): Promise<ImportReply | StreamableFile> {
    const user = await this.store.get(userId, 'user', userId);
    if (!user) throw new ApiError(401, 'unauthorized', 'Sign in again.');
    const upload = await receiveUpload(body, Number(declaredBytes ?? 0)).catch((error: unknown) =>
      refuse(body.errored ? new ApiError(400, 'invalid', 'The upload was broken off.') : error),
    );
    return replyWhenDone(this.importer.import(user, upload, request).catch(refuse).finally(upload.discard));
  }
}
