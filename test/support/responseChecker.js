import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import {
  buildOpenApiDocument,
  toOpenApiPath,
} from '../../backend/src/openapi/buildOpenApiDocument';
import { listRoutes } from '../../backend/src/openapi/listRoutes';

/** Returns a function that throws if a real response departs from the app's OpenAPI document. */
export function createResponseChecker(app) {
  const routes = listRoutes(app);
  const document = buildOpenApiDocument(routes);
  const ajv = addFormats(new Ajv({ strict: false }));

  function findDocumentedResponse(method, path, status) {
    if (status >= 400) return document.components.responses.Problem;
    const route = routes.find(
      candidate =>
        candidate.method === method &&
        new RegExp(`^${candidate.path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`).test(
          path,
        ),
    );
    return document.paths[toOpenApiPath(route.path)][method.toLowerCase()]
      .responses[status];
  }

  return function checkResponse(method, path, { status, headers, body }) {
    const description = `${method} ${path} gave ${status}`;
    const documented = findDocumentedResponse(method, path, status);
    if (!documented) throw new Error(`${description}, which is not documented`);
    if (!documented.content) return;

    const contentType = headers.get('content-type');
    const content = documented.content[contentType?.split(';')[0]];
    if (!content)
      throw new Error(
        `${description} with the undocumented content type ${contentType}`,
      );
    if (content.schema && !ajv.validate(content.schema, body))
      throw new Error(
        `${description} with an invalid body: ${ajv.errorsText()}`,
      );
  };
}
