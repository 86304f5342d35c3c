import { Controller, Get } from '@nestjs/common';
import type { ServerInfo } from '@yvo/contract';
import { sql } from 'drizzle-orm';
import { Access } from '../../common/access';
import { Settings } from '../../config/settings';
import { Database } from '../../database/database';

@Controller()
@Access('public')
export class HealthController {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  /** 503 while the database is away. Redis does not count, since no request needs it. */
  @Get('health')
  async ready() {
    await this.db.orm.execute(sql`select 1`);
    return { status: 'ready' };
  }

  @Get('health/live')
  alive() {
    return { status: 'alive' };
  }

  @Get('server')
  describe(): ServerInfo {
    const { mode, demo, email, texts } = this.settings;
    return {
      demo,
      channels: {
        email: mode === 'demo' || !!email,
        phone: mode === 'demo' || !!texts,
      },
    };
  }
}
