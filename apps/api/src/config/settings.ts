import type { ServerInfo } from '@yvo/contract';
import type { CountryCode } from 'libphonenumber-js';
import { join } from 'node:path';

export type Mode = 'demo' | 'production';

/** The defaults are production's. Only the demo command and tests pass another `mode`: no variable does. */
export class Settings {
  readonly mode: Mode = 'production';
  readonly demo: ServerInfo['demo'] = null;
  readonly host: string = '127.0.0.1';
  readonly port: number = 3000;
  readonly webDir: string = join(__dirname, '../../../mobile/dist');
  readonly logLevel: string = 'info';
  /** Where a phone number typed without a country code is from. */
  readonly phoneCountry: CountryCode = 'US';
  readonly trustedProxies: number | string[] = [];
  readonly runsJobs: boolean = true;
  readonly redisUrl?: string;
  readonly email?: { smtpUrl: string; from: string };
  readonly texts?: { url: string; token?: string };

  constructor(chosen: Partial<Settings>) {
    Object.assign(
      this,
      Object.fromEntries(
        Object.entries(chosen).filter(([, value]) => value !== undefined),
      ),
    );
  }
}
