import type { RequestHandler } from 'express';
import { randomUUID } from 'node:crypto';
import type { Logger } from 'winston';

export const REQUEST_ID_HEADER = 'X-Request-Id';

/** Gives each request an id. At the `http` level it logs the route's pattern, since a URL can hold a handle or a position. */
export function requestLog(logger: Logger): RequestHandler {
  const logsRequests = logger.isLevelEnabled('http');
  return (request, response, next) => {
    const requestId = randomUUID();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    if (logsRequests) {
      const start = performance.now();
      response.once('finish', () =>
        logger.http('request', {
          requestId,
          method: request.method,
          route: (request.route as { path: string } | undefined)?.path,
          status: response.statusCode,
          ms: Math.round(performance.now() - start),
        }),
      );
    }
    next();
  };
}
