import { errorReplySchema } from '@multisport/shared/records';
import { commonText, translateMessage } from '@/i18n';

export interface ApiFailure {
  /** Absent when no answer came. */
  status?: number;
  code: string;
  /** Fit to show. */
  message: string;
}

/** Reads what `api` or `readEventStream` threw. The code is `offline` when the server gave no answer of its own. */
export function describeApiError(error: unknown): ApiFailure {
  const response = (error as { response?: { status: number; data: unknown } } | undefined)?.response;
  const reply = errorReplySchema.safeParse(response?.data).data?.error;
  if (reply) return { status: response?.status, code: reply.code, message: translateMessage(reply.message) };
  if (response?.status === 413) return { status: 413, code: 'too_large', message: commonText('tooLarge') };
  return { code: 'offline', message: commonText('unreachable') };
}
