import { RequestMethod, type INestApplication } from '@nestjs/common';
import { METHOD_METADATA, PATH_METADATA } from '@nestjs/common/constants';
import { MetadataScanner, ModulesContainer, Reflector } from '@nestjs/core';
import { API_PREFIX } from '@yvo/contract';
import type { Express } from 'express';
import { posix } from 'node:path';
import { ACCESS_KEY, type AccessLevel } from '../common/access';

export interface Route {
  /** Such as `GET /rewards/:id`. */
  name: string;
  method: string;
  path: string;
  access: AccessLevel | undefined;
}

function statedAccess(app: INestApplication) {
  const reflector = app.get(Reflector);
  const stated = new Map<string, AccessLevel | undefined>();
  const controllers = [...app.get(ModulesContainer).values()].flatMap(
    (module) => [...module.controllers.values()],
  );
  for (const { instance } of controllers) {
    const { constructor } = instance;
    for (const key of new MetadataScanner().getAllMethodNames(
      constructor.prototype,
    )) {
      const handler = constructor.prototype[key];
      const method =
        RequestMethod[reflector.get<RequestMethod>(METHOD_METADATA, handler)];
      if (!method) continue;
      const parts = [constructor, handler].map((target) =>
        reflector.get<string>(PATH_METADATA, target),
      );
      stated.set(
        `${method} ${posix.resolve('/', parts.join('/'))}`,
        reflector.getAllAndOverride(ACCESS_KEY, [handler, constructor]),
      );
    }
  }
  return stated;
}

/** What Express really serves, so that a route added beside Nest's controllers is listed too, with no access. */
export function listRoutes(app: INestApplication): Route[] {
  const stated = statedAccess(app);
  const { router }: Express = app.getHttpAdapter().getInstance();
  return router.stack.flatMap(({ route }) =>
    (route?.stack ?? []).map((layer) => {
      const method = layer.method.toUpperCase();
      const path = String(route?.path).replace(API_PREFIX, '');
      const name = `${method} ${path}`;
      return { name, method: layer.method, path, access: stated.get(name) };
    }),
  );
}
