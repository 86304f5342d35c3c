import type { CDPSession } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

const FRAME_MS = 16;

export interface Point {
  x: number;
  y: number;
}

export interface Movement {
  dx?: number;
  dy?: number;
  /** How long the movement takes, which sets its speed. */
  ms?: number;
}

/** A real touch. Its events carry their own times, so a flick is as fast on a busy machine as on an idle one. */
export class Finger {
  private time = Date.now();

  private constructor(
    private readonly devtools: CDPSession,
    private point: Point,
  ) {}

  static async press(devtools: CDPSession, point: Point): Promise<Finger> {
    const finger = new Finger(devtools, point);
    await finger.send('touchStart');
    return finger;
  }

  async moveBy({ dx = 0, dy = 0, ms = 200 }: Movement): Promise<void> {
    const frames = Math.ceil(ms / FRAME_MS);
    for (let frame = 0; frame < frames; frame++) {
      this.point = {
        x: this.point.x + dx / frames,
        y: this.point.y + dy / frames,
      };
      await this.wait(FRAME_MS);
      await this.send('touchMove');
    }
  }

  /** Holds still, so that a lift afterwards has no speed. */
  rest(): Promise<void> {
    return this.moveBy({ dx: 1, ms: 200 });
  }

  async lift(): Promise<void> {
    await this.wait(1);
    await this.send('touchEnd');
  }

  private async wait(ms: number): Promise<void> {
    this.time += ms;
    await sleep(Math.max(0, this.time - Date.now()));
  }

  private async send(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
  ): Promise<void> {
    await this.devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [this.point],
      timestamp: this.time / 1000,
    });
  }
}
