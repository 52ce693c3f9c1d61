import { applyDecorators, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { z } from 'zod';

/** Sets the status of a route's response, and documents its body in the OpenAPI file. */
export function RespondWith(schema: z.ZodType, status = HttpStatus.OK): MethodDecorator {
  return applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema: schema }));
}

export function RespondWithNoContent(): MethodDecorator {
  return applyDecorators(HttpCode(HttpStatus.NO_CONTENT), ApiResponse({ status: HttpStatus.NO_CONTENT }));
}
