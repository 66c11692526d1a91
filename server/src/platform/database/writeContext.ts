import { AsyncLocalStorage } from 'node:async_hooks';

/** Knows whether the calling code runs as part of a write. */
export class WriteContext {
  readonly #current = new AsyncLocalStorage<{ running: boolean }>();

  async run<Result>(job: () => Promise<Result>): Promise<Result> {
    // A timer that the job leaves behind keeps this object, but is no write.
    const write = { running: true };
    try {
      return await this.#current.run(write, job);
    } finally {
      write.running = false;
    }
  }

  /** Following promises costs time, so it stops between writes. */
  rest(): void {
    this.#current.disable();
  }

  forbid(mistake: string): void {
    if (this.#current.getStore()?.running) {
      throw new Error(`${mistake}; use the write's own \`work\``);
    }
  }
}
