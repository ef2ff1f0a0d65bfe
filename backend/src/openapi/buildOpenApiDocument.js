import { ERROR_CATALOGUE } from '@badlo/domain/errors';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { version } from '../../package.json';
import { ANYONE } from '../auth/access';
import { enumOf, integer, objectOf, text, uuid } from '../http/responseFields';

const problemResponse = objectOf({
  type: text,
  title: text,
  status: integer,
  code: enumOf(Object.keys(ERROR_CATALOGUE)),
  detail: text,
  params: objectOf({}),
  requestId: uuid,
});

function toJsonSchema(schema) {
  return convertSchema(schema.default(undefined));
}

function listParameters(location, schema) {
  if (!schema) return [];
  const { properties, required = [] } = toJsonSchema(schema);
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function buildRequestBody({ schemas, uploadSchema, itemSchemas = {} }) {
  if (uploadSchema) {
    const schema = toJsonSchema(uploadSchema);
    schema.properties.file = { contentMediaType: 'image/jpeg' };
    return {
      required: true,
      content: {
        'multipart/form-data': { schema: { ...schema, required: ['file'] } },
      },
    };
  }
  if (!schemas.body) return undefined;
  const schema = toJsonSchema(schemas.body);
  for (const [name, alternatives] of Object.entries(itemSchemas)) {
    schema.properties[name].items = { oneOf: alternatives.map(toJsonSchema) };
  }
  return { required: true, content: { 'application/json': { schema } } };
}

function buildSuccessContent({ response, mediaType }) {
  if (mediaType) return { [mediaType]: {} };
  return response && { 'application/json': { schema: toJsonSchema(response) } };
}

function buildOperation(route) {
  return {
    summary: route.summary,
    description: `Allowed for: ${route.roles.join(', ')}.`,
    security: route.roles === ANYONE ? [] : [{ bearer: [] }],
    parameters: [
      ...listParameters('path', route.schemas.path),
      ...listParameters('query', route.schemas.query),
    ],
    requestBody: buildRequestBody(route),
    responses: {
      [route.status]: {
        description: 'Success',
        content: buildSuccessContent(route),
      },
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

export function toOpenApiPath(routePath) {
  return routePath.replace(/:(\w+)/g, '{$1}');
}

export function buildOpenApiDocument(routes) {
  const paths = {};
  for (const route of routes) {
    const path = toOpenApiPath(route.path);
    paths[path] = {
      ...paths[path],
      [route.method.toLowerCase()]: buildOperation(route),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Badlo', version },
    paths,
    components: {
      securitySchemes: {
        bearer: {
          type: 'http',
          scheme: 'bearer',
          description: 'A staff access token or an API key.',
        },
      },
      responses: {
        Problem: {
          description: 'An RFC 9457 problem.',
          content: {
            'application/problem+json': {
              schema: toJsonSchema(problemResponse),
            },
          },
        },
      },
    },
  };
}
