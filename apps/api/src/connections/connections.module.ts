import { Global, Module } from '@nestjs/common';
import { ConnectionStore } from './connection-store';
import { Connections } from './connections';
import { ConnectionsController } from './connections.controller';
import { Connectors } from './connectors/connectors';
import { OAuthFlow } from './oauth-flow';
import { SourceData } from './source-data';
import { Syncer } from './syncer';

@Global()
@Module({
  controllers: [ConnectionsController],
  providers: [Connections, ConnectionStore, Connectors, OAuthFlow, SourceData, Syncer],
  exports: [Connections],
})
export class ConnectionsModule {}
