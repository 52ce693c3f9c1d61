import { Controller, Get } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { RespondWith } from '../common/response.decorators.ts';
import { AllowAnonymous } from '../sessions/access.decorators.ts';

const healthSchema = z.object({ status: z.literal('ok') });

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @AllowAnonymous()
  @RespondWith(healthSchema)
  async checkHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.executor.execute(sql`SELECT 1`);
    return { status: 'ok' };
  }
}
