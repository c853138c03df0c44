import { signInOptionsSchema, signInReplySchema, type SignInOptions } from '@multisport/shared/records';
import { useEffect, useState } from 'react';
import { api, completeSignIn, describeApiError, heldAccountIds, useConnection } from '@/store';

interface SignIn {
  options: SignInOptions | undefined;
  isBusy: boolean;
  failure: string | undefined;
  setFailure: (message: string | undefined) => void;
  /** Whether the server took it. A reply with a token opens the account. */
  submit: (body: object) => Promise<boolean>;
}

export function useSignIn(): SignIn {
  const serverUrl = useConnection((connection) => connection.serverUrl);
  const [options, setOptions] = useState<SignInOptions>();
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  useEffect(() => {
    if (!serverUrl) return;
    // Without an answer the email form still works, and says why when it is sent.
    api.get('/auth/options').then(
      ({ data }) => setOptions(signInOptionsSchema.safeParse(data).data),
      () => undefined,
    );
  }, [serverUrl]);

  const submit = async (body: object): Promise<boolean> => {
    setBusy(true);
    setFailure(undefined);
    const message = await api
      .post('/auth/signin', { ...body, heldAccountIds: await heldAccountIds(serverUrl) })
      .then(({ status, data }) =>
        status === 202 ? undefined : completeSignIn(signInReplySchema.parse(data)),
      )
      .then(
        () => undefined,
        (error: unknown) => describeApiError(error).message,
      );
    setFailure(message);
    setBusy(false);
    return message === undefined;
  };
  return { options, isBusy, failure, setFailure, submit };
}
