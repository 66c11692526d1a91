import { destination, type DestinationStream, type Logger, pino } from 'pino';

import type { Config } from './config';
import { errorCode } from './errors';

export type { Logger };

// Drivers quote rejected values and addresses in their messages, so only the
// kind of error and where it arose are logged.
const describeError = (error: Error): object => ({
  type: error.name,
  code: errorCode(error) || undefined,
  frames: error.stack?.split('\n').filter((line) => /^ {4}at /.test(line)),
});

export const createLogger = (
  config: Config,
  // A full disk under the log must not stop the service.
  stream: DestinationStream = destination(2).on('error', () => undefined)
): Logger =>
  pino(
    {
      level: config.LOG_LEVEL,
      serializers: { err: describeError, req: () => undefined },
    },
    stream
  );
