export class Clock {
  now(): Date {
    return new Date();
  }

  /** Now, or a number of milliseconds from now, as the database and the wire take it. */
  iso(offsetMs = 0): string {
    return new Date(this.now().getTime() + offsetMs).toISOString();
  }
}

/** Keeps ticking from wherever it is put. For tests, and for writing the demo's history. */
export class MovableClock extends Clock {
  private offsetMs = 0;

  override now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  moveTo(time: Date | string | number): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }

  advance(ms: number): void {
    this.offsetMs += ms;
  }

  reset(): void {
    this.offsetMs = 0;
  }
}
