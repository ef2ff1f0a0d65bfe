import { ValidationError } from 'yup';
import { ProblemError } from '../errors/index.js';

/** yup would convert a nested value to text, which can overflow the stack or throw. */
function assertNotNested(name, field, value) {
  if (typeof value !== 'object' || value === null) return;
  if (field.type !== 'array' || !Array.isArray(value)) {
    throw new ProblemError('field_wrong_type', {
      field: name,
      type: field.type,
    });
  }
  if (field.innerType)
    value.forEach(item => assertNotNested(name, field.innerType, item));
}

function selectKnownFields(schema, input) {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw new ProblemError('field_wrong_type', {
      field: 'body',
      type: 'object',
    });
  }
  const selected = {};
  for (const [name, field] of Object.entries(schema.fields)) {
    assertNotNested(name, field, input[name]);
    selected[name] = input[name];
  }
  return selected;
}

/**
 * Returns the fields of `input` that the object schema knows, normalised.
 * Throws a ProblemError that names the first invalid field.
 */
export function parseInput(schema, input) {
  try {
    return schema.validateSync(selectKnownFields(schema, input), {
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const { code, params } = error.errors[0];
    throw new ProblemError(code, { field: error.path, ...params });
  }
}
