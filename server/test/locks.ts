import { onTestFinished } from 'vitest';

import { openService } from '../src/platform/service';

/** Stops midway through a write. Resolves to the function that ends it. */
export async function freezeWriting(service, job = async (_work) => undefined) {
  let thaw;
  let writing;
  await new Promise((frozen) => {
    writing = service.write(async (work) => {
      await job(work);
      await new Promise((resolve) => frozen((thaw = resolve)));
    });
  });
  const release = () => {
    thaw();
    return writing;
  };
  onTestFinished(release);
  return release;
}

export async function anotherProcess({ server, now }) {
  const { config, log } = server.service;
  const service = await openService(config, { clock: now, log });
  onTestFinished(service.close);
  return service;
}
