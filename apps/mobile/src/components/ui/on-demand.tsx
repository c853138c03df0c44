import { reloadAppAsync } from 'expo';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { commonText } from '@/i18n';
import { Button } from './button';
import { Notice } from './notice';

export type OnDemand<Props> = ((props: Props) => ReactNode) & { preload: () => Promise<unknown> };

/**
 * A component whose code a browser fetches when it is first shown. `React.lazy` would hold every first
 * showing back for 300 ms, and could not try again after a failed fetch.
 */
export function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>): OnDemand<Props> {
  let loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<ComponentType<Props>> => (loaded ??= await load());

  function Loader(props: Props): ReactNode {
    const [state, setState] = useState({ Loaded: loaded, hasFailed: false });
    const { Loaded, hasFailed } = state;
    useEffect(() => {
      if (Loaded || hasFailed) return;
      preload().then(
        (component) => setState({ Loaded: component, hasFailed: false }),
        (error: unknown) => {
          console.warn(error);
          setState({ Loaded: undefined, hasFailed: true });
        },
      );
    }, [Loaded, hasFailed]);

    if (Loaded) return <Loaded {...props} />;
    const retry = {
      label: commonText('retry'),
      onPress: () => setState({ Loaded: undefined, hasFailed: false }),
    };
    // After a new release the old code is gone from the server, and only a reload helps.
    return (
      hasFailed && (
        <>
          <Notice tone="bad" text={commonText('partNotLoaded')} action={retry} />
          <Button kind="link" label={commonText('restart')} onPress={() => reloadAppAsync()} />
        </>
      )
    );
  }
  return Object.assign(Loader, { preload });
}
