import { applyDecorators, Header, HttpCode, SetMetadata } from '@nestjs/common';

export const OPERATION_METADATA = Symbol('operation');

/** Sets a route's success status and describes it for the OpenAPI document. */
export function Operation(
  summary,
  { status = 200, response, ...details } = {},
) {
  const decorators = [
    HttpCode(status),
    SetMetadata(OPERATION_METADATA, { summary, status, response, ...details }),
  ];
  // Stated here because a handler may return JSON that PostgreSQL has serialised.
  if (response)
    decorators.push(Header('content-type', 'application/json; charset=utf-8'));
  return applyDecorators(...decorators);
}
