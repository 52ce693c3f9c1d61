import { Param } from '@nestjs/common';
import { idSchema } from '@tipahiya/shared';

/** The route's `:id` parameter, validated as a UUID. */
export function IdParameter(): ParameterDecorator {
  return Param('id', { schema: idSchema });
}
