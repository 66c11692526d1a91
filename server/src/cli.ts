#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { email } from '@agenda/contract';
import { Command } from 'commander';

import { version } from '../../package.json';

import { inviteStaff, listStaff, revokeStaff } from './accounts/staff';
import { sendTestMail } from './operations/mailTest';
import { readConfig, requireSafeExposure } from './platform/config';
import { OperatorError } from './platform/errors';
import { openService, type Work } from './platform/service';
import { exitOnError, say, serve } from './run';

function addressFrom(typed: string): string {
  const address = email.safeParse(typed).data;
  if (!address) {
    throw new OperatorError(
      `${JSON.stringify(typed)} is not an e-mail address`
    );
  }
  return address;
}

async function withData<Result>(
  job: (work: Work) => Promise<Result>
): Promise<Result> {
  const service = await openService(readConfig(process.env));
  return service.write(job).finally(service.close);
}

function forAccount<Result>(
  typed: string,
  job: (work: Work, address: string) => Promise<Result>
): Promise<Result> {
  const address = addressFrom(typed);
  return withData((work) => job(work, address));
}

const program = new Command('agenda-legislativa')
  .description('Settings come from the environment; see docs/operating.md.')
  .version(version);

program
  .command('serve')
  .description('run the service')
  .action(async () => {
    const config = readConfig(process.env);
    requireSafeExposure(config);
    await serve(config, fileURLToPath(new URL('web', import.meta.url)));
  });

const staff = program.command('staff').description('manage staff accounts');

staff
  .command('list')
  .description('list the staff accounts and the open invitations')
  .action(async () =>
    say((await withData(listStaff)).join('\n') || 'There is no staff account.')
  );

staff
  .command('invite <email>')
  .description(
    "print a single-use link that sets the account's password and makes it staff"
  )
  .action(async (address: string) =>
    say(await forAccount(address, inviteStaff))
  );

staff
  .command('revoke <email>')
  .description('take the staff flag from an account')
  .action(async (address: string) => {
    await forAccount(address, revokeStaff);
    say(`${address} is no longer staff.`);
  });

program
  .command('mail')
  .description('check the mail settings')
  .command('test <address>')
  .description("send one mail and print the SMTP server's answer")
  .action(async (address: string) =>
    say(await sendTestMail(readConfig(process.env), addressFrom(address)))
  );

// Loaded on demand, to keep SQLite out of a PostgreSQL service's memory.
program
  .command('backup <file>')
  .description('copy the embedded database to a new file, even while serving')
  .action(async (file: string) => {
    const { backUp } = await import('./operations/backup');
    say(backUp(readConfig(process.env), file));
  });

program
  .command('restore <file>')
  .description('make a backup the embedded database; stop the service first')
  .option('--replace', 'overwrite the database that is there')
  .action(async (file: string, { replace }: { replace?: boolean }) => {
    const { restore } = await import('./operations/backup');
    say(restore(readConfig(process.env), file, replace));
  });

// Data, keys and backups are for the service's user alone.
process.umask(0o077);
await program.parseAsync().catch(exitOnError);
