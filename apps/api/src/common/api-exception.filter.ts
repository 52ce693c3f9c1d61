import { Catch, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { convertToApiError } from './error-mapping.ts';
import type { Logger } from './logger.ts';

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  constructor(private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const apiError = convertToApiError(error);

    if (apiError.httpStatus >= 500) {
      this.logger.error({ requestId: response.getHeader('X-Request-Id'), error }, 'request failed');
    }
    if (apiError.retryAfterSeconds !== undefined)
      response.setHeader('Retry-After', apiError.retryAfterSeconds);
    response.status(apiError.httpStatus).json(apiError.toResponse());
  }
}
