import type { Server } from 'node:http';
import { Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { Database } from '@tipahiya/database';
import type { Request } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { getRoutePattern } from '../common/http-middleware.ts';
import { RealtimeGateway } from '../realtime/realtime.gateway.ts';

function createGauge(name: string, help: string, getValue: () => number): Gauge {
  return new Gauge({
    name,
    help,
    registers: [],
    collect() {
      this.set(getValue());
    },
  });
}

function createRequestHistogram(httpServer: Server): Histogram {
  const histogram = new Histogram({
    name: 'tipahiya_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: [],
  });
  httpServer.prependListener('request', (request, response) => {
    const stopTimer = histogram.startTimer({ method: request.method });
    response.once('finish', () =>
      stopTimer({ route: getRoutePattern(request as Request), status: response.statusCode }),
    );
  });
  return histogram;
}

/** Metrics of this server process. */
@Injectable()
export class ProcessMetricsService {
  readonly registry = new Registry();

  constructor(
    private readonly database: Database,
    private readonly httpAdapterHost: HttpAdapterHost,
    private readonly realtimeGateway: RealtimeGateway,
  ) {}

  startCollection(): void {
    collectDefaultMetrics({ register: this.registry });
    const metrics = [
      createRequestHistogram(this.httpAdapterHost.httpAdapter.getHttpServer() as Server),
      createGauge('tipahiya_connected_sockets', 'Open Socket.IO connections', () =>
        this.realtimeGateway.countLocalSockets(),
      ),
      createGauge(
        'tipahiya_database_waiting_queries',
        'Queries that wait for a pooled connection',
        () => this.database.pool.waitingCount,
      ),
    ];
    for (const metric of metrics) this.registry.registerMetric(metric);
  }
}
