import { parseInput } from '@badlo/domain/schemas/parseInput';
import { Body, Param, Query } from '@nestjs/common';

/** In a query string, `?agent=` means the same as no `agent` at all. */
function omitEmptyValues(query) {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}

class SchemaPipe {
  /** `location` is OpenAPI's name for the part of the request that is validated. */
  constructor(location, schema) {
    this.location = location;
    this.schema = schema;
  }

  transform(input) {
    return parseInput(
      this.schema,
      this.location === 'query' ? omitEmptyValues(input) : input,
    );
  }
}

export const ValidBody = schema => Body(new SchemaPipe('body', schema));
export const ValidParams = schema => Param(new SchemaPipe('path', schema));
export const ValidQuery = schema => Query(new SchemaPipe('query', schema));
