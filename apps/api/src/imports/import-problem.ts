import type { IMPORT_QUESTIONS } from '@multisport/shared/records';

export type ProblemCode =
  | 'empty_file'
  | 'unknown_format'
  | 'truncated_file'
  | 'damaged_file'
  | 'no_activity'
  | 'too_large'
  | (typeof IMPORT_QUESTIONS)[keyof typeof IMPORT_QUESTIONS];

/** Why a file cannot be imported, in words for the person who chose it. */
export class ImportProblem extends Error {
  constructor(
    readonly code: ProblemCode,
    message: string,
  ) {
    super(message);
  }
}

export const truncated = (format: string): ImportProblem =>
  new ImportProblem('truncated_file', `This ${format} file is truncated: it ends partway. Export it again.`);

export const tooLarge = (what: string, limitBytes: number): ImportProblem =>
  new ImportProblem(
    'too_large',
    `${what} is too large: the limit is ${(limitBytes / 2 ** 20).toLocaleString('en')} MB.`,
  );
