import { useState } from 'react';
import { describeApiError } from './api-error';

export interface ServerCall {
  isBusy: boolean;
  failure?: string;
  /** Gives whether it went through. */
  run: (work: () => Promise<unknown>) => Promise<boolean>;
}

/** The state of a call that a person waits for. */
export function useCall(): ServerCall {
  const [state, setState] = useState<Omit<ServerCall, 'run'>>({ isBusy: false });
  const run = async (work: () => Promise<unknown>): Promise<boolean> => {
    setState({ isBusy: true });
    const failure = await work().then(
      () => undefined,
      (error: unknown) => describeApiError(error).message,
    );
    setState({ isBusy: false, failure });
    return failure === undefined;
  };
  return { ...state, run };
}
