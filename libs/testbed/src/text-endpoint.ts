import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { LOOPBACK } from './ports';

export interface TextEndpoint {
  /** For `SMS_URL`. */
  url: string;
  sent: { to: string; text: string }[];
  /** The sign-in code last texted to this number, or to any. */
  lastCode(to?: string): string | undefined;
  close(): void;
}

/** Stands where an operator's text gateway would. */
export async function startTextEndpoint(): Promise<TextEndpoint> {
  const sent: TextEndpoint['sent'] = [];
  const server = createServer(async (request, response) => {
    sent.push((await json(request)) as (typeof sent)[number]);
    response.end();
  }).listen(0, LOOPBACK);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    sent,
    lastCode: (to) =>
      sent
        .findLast((text) => to === undefined || text.to === to)
        ?.text.match(/\d{6}/)?.[0],
    close: () => server.close(),
  };
}
