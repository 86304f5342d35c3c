import {
  type ChildProcess,
  spawn,
  type SpawnOptions,
} from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 180_000;
const KEPT_OUTPUT_CHARS = 200_000;

export interface ServerSpec {
  command: string;
  args: string[];
  options?: SpawnOptions;
  /** Asked again and again after a start, with what the process has printed so far. */
  isReady: (output: string) => boolean | Promise<boolean>;
  /** The signal that asks this program to shut down in good order. */
  stopSignal?: NodeJS.Signals;
}

const running = new Map<ChildProcess, NodeJS.Signals>();

// A test that throws half-way must not leave its servers behind.
process.once('exit', () =>
  running.forEach((signal, child) => child.kill(signal)),
);

/** A child process that can be stopped, killed and started again with the same settings. */
export class ServerProcess {
  /** The end of what the current run has printed, on both streams. */
  output = '';
  private child?: ChildProcess;
  private exit: Promise<number | null> = Promise.resolve(null);

  constructor(private readonly spec: ServerSpec) {}

  get pid(): number {
    if (!this.child?.pid)
      throw new Error(`${this.spec.command} is not running.`);
    return this.child.pid;
  }

  /** Resolves once it is ready. If it ends before that, rejects with its exit code and output. */
  async start(): Promise<void> {
    const child = this.spawn();
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await this.spec.isReady(this.output))) {
      if (!running.has(child) || Date.now() > deadline) {
        const code = await this.stop('SIGKILL');
        throw new Error(
          `${this.spec.command} did not start (exit code ${code}):\n${this.output}`,
        );
      }
      await sleep(50);
    }
  }

  /** Resolves with the exit code, which is null if the signal itself ended the process. */
  stop(signal = this.stopSignal): Promise<number | null> {
    this.child?.kill(signal);
    return this.exit;
  }

  async restart(signal?: NodeJS.Signals): Promise<void> {
    await this.stop(signal);
    await this.start();
  }

  private get stopSignal(): NodeJS.Signals {
    return this.spec.stopSignal ?? 'SIGTERM';
  }

  private spawn(): ChildProcess {
    const { command, args, options } = this.spec;
    const child = spawn(command, args, {
      ...options,
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    const record = (text: Buffer | Error) => {
      this.output += text.toString();
      if (this.output.length > 2 * KEPT_OUTPUT_CHARS) {
        this.output = this.output.slice(-KEPT_OUTPUT_CHARS);
      }
    };
    this.output = '';
    child.stdout.on('data', record);
    child.stderr.on('data', record);
    child.on('error', record);
    running.set(child, this.stopSignal);
    this.child = child;
    this.exit = new Promise((resolve) => {
      child.once('close', (code) => {
        running.delete(child);
        resolve(code);
      });
    });
    return child;
  }
}
