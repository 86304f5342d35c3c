import type { NestExpressApplication } from '@nestjs/platform-express';
import type { AddressInfo } from 'node:net';
import { StartupError } from '../common/startup-error';
import { Settings } from '../config/settings';

/** Listens until a signal, then lets requests in flight finish. Gives the port. */
export async function listen(app: NestExpressApplication): Promise<number> {
  const { host, port } = app.get(Settings);
  const server = app.getHttpServer();
  // Longer than a proxy's usual minute, so that the proxy is the side that closes.
  server.keepAliveTimeout = 65_000;
  await app.listen(port, host).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    throw new StartupError(
      `Can't listen on ${host}:${port} (${error.code}). Set PORT to a free port.`,
    );
  });

  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      // Node closes only the connections that are idle at this moment. A busy keep-alive one would hold the server open.
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      setInterval(() => server.closeIdleConnections(), 100).unref();
      closing ??= app.close();
    });
  }
  return (server.address() as AddressInfo).port;
}
