import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Piscina } from 'piscina';
import { logFault } from '../core/log-fault';
import type { ReadResult, ReadTask } from './read-file';

const THREADS = 2;
/** A thread takes a second to start and holds over 100 MB, so it stays only from one file to the next. */
const IDLE_MS = 15_000;
const HEAP_MB = 512;

/** Reads files on worker threads, whose memory is capped, so that no file can stall or exhaust the server. */
@Injectable()
export class FileReader implements OnModuleDestroy {
  private pool: Piscina<ReadTask, ReadResult> | undefined;

  async read(task: ReadTask): Promise<ReadResult> {
    this.pool ??= new Piscina({
      filename: new URL('read-file.worker.js', import.meta.url).href,
      name: 'readFile',
      minThreads: 0,
      maxThreads: THREADS,
      idleTimeout: IDLE_MS,
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MB, maxYoungGenerationSizeMb: 32 },
      execArgv: [],
    });
    try {
      return await this.pool.run(task);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') {
        const message = `This file is too large: reading it takes more than the limit of ${HEAP_MB} MB.`;
        return { drafts: [], problem: { code: 'too_large', message } };
      }
      logFault('Imports', error);
      return {
        drafts: [],
        problem: { code: 'damaged_file', message: 'This file is damaged in a way that cannot be read.' },
      };
    }
  }

  async onModuleDestroy(): Promise<void> {
    await this.pool?.destroy();
  }
}
