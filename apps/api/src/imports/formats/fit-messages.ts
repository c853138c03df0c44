import FitParser, { type ParsedFit } from 'fit-file-parser';
import { ImportProblem, truncated } from '../import-problem';

export type FitMessages = NonNullable<ParsedFit['messages']>;
export type FitMessage<Name extends keyof FitMessages> = NonNullable<FitMessages[Name]>[number];

export const damagedFit = (cause: string): ImportProblem =>
  new ImportProblem('damaged_file', `This FIT file is damaged (${cause}). Export it again.`);

/** A FIT file may be several, chained: a watch appends what its heart-rate strap stored under water. */
export async function decodeFit(bytes: Buffer<ArrayBuffer>): Promise<FitMessages[]> {
  try {
    const files = await new FitParser({ force: false }).parseFilesAsync(bytes);
    return files.map((file) => file.messages ?? {});
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    if (/exceeds input|CRC missing|small/.test(reason)) throw truncated('FIT');
    throw damagedFit(reason.includes('CRC') ? 'its checksum does not match' : reason);
  }
}

/** The messages that began from `fromMs` and before `untilMs`. */
export function begunBetween<M extends { start_time?: Date }>(
  messages: readonly M[] | undefined,
  fromMs: number,
  untilMs: number,
): M[] {
  return (messages ?? []).filter(({ start_time }) => {
    const atMs = start_time?.getTime() ?? 0;
    return atMs >= fromMs && atMs < untilMs;
  });
}
