import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { Inject, Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { Registry } from 'prom-client';
import { CONFIG, StartupError, type Config } from '../common/config.ts';
import { LOGGER, type Logger } from '../common/logger.ts';
import { CityMetricsService } from './city-metrics.service.ts';
import { ProcessMetricsService } from './process-metrics.service.ts';

/** Serves /metrics on a port of its own, so that no proxy rule is needed to keep it private. */
@Injectable()
export class MetricsListenerService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly httpServer = createServer(
    (request, response) => void this.handleRequest(request, response),
  );

  constructor(
    private readonly cityMetricsService: CityMetricsService,
    private readonly processMetricsService: ProcessMetricsService,
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    const { METRICS_HOST: host, METRICS_PORT: port } = this.config;
    if (port === undefined) return;

    this.processMetricsService.startCollection();
    try {
      await once(this.httpServer.listen(port, host), 'listening');
    } catch (error) {
      throw new StartupError(
        `cannot listen on METRICS_HOST ${host} and METRICS_PORT ${port}: ${String(error)}`,
      );
    }
  }

  onModuleDestroy(): void {
    this.httpServer.close().closeAllConnections();
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.url !== '/metrics') {
      response.writeHead(404).end();
      return;
    }
    try {
      const registry = Registry.merge([
        this.processMetricsService.registry,
        await this.cityMetricsService.collectMetrics(),
      ]);
      response.setHeader('Content-Type', registry.contentType).end(await registry.metrics());
    } catch (error) {
      this.logger.error({ error }, 'metrics collection failed');
      response.writeHead(500).end();
    }
  }
}
