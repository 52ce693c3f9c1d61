import { Controller, Get, Inject } from '@nestjs/common';
import { supportContactSchema, type SupportContact } from '@tipahiya/shared';
import { CONFIG, type Config } from '../common/config.ts';
import { RespondWith } from '../common/response.decorators.ts';

@Controller('support')
export class SupportController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get()
  @RespondWith(supportContactSchema)
  getSupportContact(): SupportContact {
    return { phone: this.config.SUPPORT_PHONE ?? null };
  }
}
