import { Inject, Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { Database, isDatabaseUnavailable } from '@tipahiya/database';
import { SECOND_MS } from '@tipahiya/shared';
import { Clock, type StopTask } from '../common/clock.ts';
import { LOGGER, type Logger } from '../common/logger.ts';
import { SearchRoundsService } from '../matching/search-rounds.service.ts';
import { ProcessLockService } from '../realtime/process-lock.service.ts';
import { RealtimeGateway } from '../realtime/realtime.gateway.ts';
import { SystemCancellationService } from '../trips/system-cancellation.service.ts';
import { OutboxService } from './outbox.service.ts';
import { deleteExpiredRows } from './retention.repository.ts';

/** Runs the periodic jobs. Their state is in the database, so every server process can run all of them. */
@Injectable()
export class SchedulerService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly stopTasks: StopTask[] = [];

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly searchRoundsService: SearchRoundsService,
    private readonly systemCancellationService: SystemCancellationService,
    private readonly outboxService: OutboxService,
    private readonly realtimeGateway: RealtimeGateway,
    private readonly processLockService: ProcessLockService,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  onApplicationBootstrap(): void {
    this.scheduleJob('search rounds', SECOND_MS, () => this.searchRoundsService.advanceDueSearches());
    this.scheduleJob('trip timeouts', 5 * SECOND_MS, () =>
      this.systemCancellationService.cancelTimedOutTrips(),
    );
    this.scheduleJob('outbox', SECOND_MS, () => this.outboxService.publishPendingEvents());
    this.scheduleJob('session check', 30 * SECOND_MS, () => this.realtimeGateway.disconnectEndedSessions());
    this.scheduleJob('process lock', SECOND_MS, () => this.processLockService.ensureLock());
    this.scheduleJob('retention', 10 * SECOND_MS, () =>
      deleteExpiredRows(this.database.executor, this.clock.getCurrentTime()),
    );
  }

  async onModuleDestroy(): Promise<void> {
    await Promise.all(this.stopTasks.map((stopTask) => stopTask()));
  }

  private scheduleJob(jobName: string, intervalMs: number, runJob: () => Promise<void>): void {
    const task = (): Promise<void> =>
      runJob().catch((error: unknown) => this.handleJobFailure(jobName, error));
    this.stopTasks.push(this.clock.repeatTask(task, intervalMs));
  }

  private handleJobFailure(jobName: string, error: unknown): void {
    this.logger.error({ error, jobName }, 'scheduled job failed');
    if (isDatabaseUnavailable(error)) this.systemCancellationService.recordOutage();
  }
}
