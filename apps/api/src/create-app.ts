import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { API_PREFIX, LIMITS } from '@yvo/contract';
import compression from 'compression';
import type { RequestHandler } from 'express';
import { WinstonModule } from 'nest-winston';
import { createLogger, format, transports } from 'winston';
import { AppModule } from './app.module';
import type { Surroundings } from './common/core.module';
import { DtoPipe } from './common/dto';
import { ErrorsFilter } from './common/errors.filter';
import { HttpAdapter } from './common/http-adapter';
import { requestLog } from './common/request-log';
import { webApp } from './common/web-app';

const DOCS_PATH = `${API_PREFIX}/docs`;

/** Replies are private data on a shared phone and never a page, so they get these headers instead of a page's dozen. */
function byAudience(pages: RequestHandler): RequestHandler {
  return (request, response, next) => {
    if (
      !request.url.startsWith(API_PREFIX) ||
      request.url.startsWith(DOCS_PATH)
    )
      return pages(request, response, next);
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('X-Content-Type-Options', 'nosniff');
    response.setHeader(
      'Content-Security-Policy',
      "default-src 'none'; frame-ancestors 'none'",
    );
    next();
  };
}

/** The whole server, not yet listening, on a migrated database. */
export async function createApp(
  surroundings: Surroundings,
): Promise<NestExpressApplication> {
  const { logLevel, trustedProxies, webDir } = surroundings.settings;
  const withoutRouteList = format((entry) =>
    /^(InstanceLoader|Route|Nest|WebSockets)/.test(String(entry.context)) &&
    entry.level === 'info'
      ? false
      : entry,
  );
  const logger = createLogger({
    level: logLevel,
    format: format.combine(
      withoutRouteList(),
      format.timestamp(),
      format.json(),
    ),
    transports: [new transports.Stream({ stream: process.stdout })],
  });
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.with(surroundings),
    new HttpAdapter(),
    {
      logger: WinstonModule.createLogger({ instance: logger }),
      bodyParser: false,
      abortOnError: false,
    },
  );

  app
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', trustedProxies);
  app.use(requestLog(logger), compression(), byAudience(webApp(webDir)));
  app.useBodyParser('json', { limit: LIMITS.jsonBodyBytes });
  app
    .setGlobalPrefix(API_PREFIX)
    .useGlobalPipes(new DtoPipe())
    .useGlobalFilters(new ErrorsFilter());

  const about = new DocumentBuilder()
    .setTitle('Youth Volunteer Opportunity API')
    .setVersion('1')
    .addBearerAuth()
    .build();
  SwaggerModule.setup(DOCS_PATH, app, () =>
    SwaggerModule.createDocument(app, about),
  );
  return app.init();
}
