import { setMaxListeners } from 'node:events';
import type { Provider } from '@multisport/shared/connections';
import { Inject, Injectable } from '@nestjs/common';
import { Clock } from '../../core/clock';
import { SETTINGS, type Settings } from '../../core/settings';
import { ApiError } from '../../http/api-error';
import type { Connector } from '../connector';
import { intervalsConnector } from './intervals';
import { polarConnector } from './polar';
import { whoopConnector } from './whoop';

/** The providers that this server can call. */
@Injectable()
export class Connectors {
  readonly stopping = new AbortController();
  private readonly byProvider: Partial<Record<Provider, Connector>>;

  constructor(@Inject(SETTINGS) settings: Settings, @Inject(Clock) clock: Clock) {
    const limits = { timeoutSec: settings.PROVIDER_TIMEOUT_SEC, stopped: this.stopping.signal };
    // Every call under way listens.
    setMaxListeners(0, limits.stopped);
    this.byProvider = {
      intervals: intervalsConnector(settings, limits),
      polar: polarConnector(settings, limits, clock),
      whoop: whoopConnector(settings, limits, clock),
    };
  }

  find(provider: Provider): Connector | undefined {
    return this.byProvider[provider];
  }

  require(provider: Provider): Connector {
    const connector = this.find(provider);
    if (!connector)
      throw new ApiError(400, 'provider_not_set_up', `This server has no credentials for ${provider}.`);
    return connector;
  }
}
