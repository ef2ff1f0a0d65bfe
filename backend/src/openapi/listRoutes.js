import { RequestMethod } from '@nestjs/common';
import {
  METHOD_METADATA,
  PATH_METADATA,
  ROUTE_ARGS_METADATA,
} from '@nestjs/common/constants';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import { ALLOWED_ROLES_METADATA } from '../auth/access';
import { OPERATION_METADATA } from '../http/operation';

function describeRoute(controller, handlerName) {
  const handler = controller.prototype[handlerName];
  const paths = [controller, handler].map(target =>
    Reflect.getMetadata(PATH_METADATA, target),
  );
  const boundArguments = Object.values(
    Reflect.getMetadata(ROUTE_ARGS_METADATA, controller, handlerName) ?? {},
  );
  return {
    ...Reflect.getMetadata(OPERATION_METADATA, handler),
    method: RequestMethod[Reflect.getMetadata(METHOD_METADATA, handler)],
    path: `/${paths.filter(path => path !== '/').join('/')}`,
    roles: Reflect.getMetadata(ALLOWED_ROLES_METADATA, handler),
    schemas: Object.fromEntries(
      boundArguments.flatMap(({ pipes }) =>
        pipes.map(pipe => [pipe.location, pipe.schema]),
      ),
    ),
  };
}

/** Describes each route of the app, with the schemas that validate its path, query and body. */
export function listRoutes(app) {
  const scanner = app.get(MetadataScanner);
  return app
    .get(DiscoveryService)
    .getControllers()
    .flatMap(({ metatype }) =>
      scanner
        .getAllMethodNames(metatype.prototype)
        .map(name => describeRoute(metatype, name)),
    );
}
