import { Worker } from 'node:worker_threads';

// It runs on its own thread, because a timer on the main thread cannot interrupt an infinite loop.
const WORKER_SOURCE = `
  const { writeSync } = require('node:fs');
  const { parentPort, workerData: timeoutMs } = require('node:worker_threads');
  let timer;
  parentPort.on('message', (caseName) => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      writeSync(2, caseName + ' did not finish in ' + timeoutMs + ' ms\\n');
      process.kill(process.pid, 'SIGKILL');
    }, timeoutMs);
  });`;

/** Ends the process, and names the running case, if no other case starts within `timeoutMs`. */
export class Watchdog {
  private readonly worker: Worker;

  constructor(timeoutMs: number) {
    this.worker = new Worker(WORKER_SOURCE, { eval: true, workerData: timeoutMs });
  }

  startCase(caseName: string): void {
    this.worker.postMessage(caseName);
  }

  async stop(): Promise<void> {
    await this.worker.terminate();
  }
}
