// Timed work. Each job acts on what is due inside a write, so it happens once
// however many instances run, and catches up after the service was down.
import { markRefusing } from './accounts/loginEmail';
import { endSessions } from './accounts/sessions';
import { composeDigest, describeEvent, queueDigests } from './events/mails';
import { lapseRegistrations } from './events/registrations';
import { sendReminders } from './events/reminders';
import { removeAbandonedFiles } from './files/store';
import { describeReservation } from './lodging/notices';
import { settleReservations } from './lodging/reservations';
import { removeExpiredNotices } from './notifications/expiry';
import { checkIn, checkOut } from './notifications/instances';
import { queueDueNotices } from './notifications/mail/escalation';
import { pinMail } from './notifications/mail/pinMail';
import { Courier } from './platform/mail/courier';
import { openTransport } from './platform/mail/transport';
import type { Service, Work } from './platform/service';

const SUBJECTS = { event: describeEvent, reservation: describeReservation };
const TICK_MS = 5000;
const TIDY_EVERY_MS = 10 * 60_000;

async function removeExpired(work: Work): Promise<void> {
  for (const table of [
    'links',
    'attempts',
    'mailQueue',
    'signUps',
    'storedAnswers',
  ] as const) {
    await work.db
      .deleteFrom(table)
      .where('expiresAt', '<=', work.now)
      .execute();
  }
  await endSessions(work, 'expiresAt', '<=', work.now);
  await removeExpiredNotices(work);
  await removeAbandonedFiles(work);
}

export interface Jobs {
  /** Runs everything that is due, and resolves when it is done. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

export async function startJobs(service: Service): Promise<Jobs> {
  const transport = openTransport(service.config);
  const stopping = new AbortController();
  let tidiedAt = 0;

  /** Runs never overlap, and calls made during one share the next. */
  function serially(
    name: string,
    job: () => Promise<void>
  ): () => Promise<void> {
    let last = Promise.resolve();
    let waiting = false;
    return () => {
      if (!waiting) {
        waiting = true;
        last = last
          .then(() => {
            waiting = false;
            return stopping.signal.aborted ? undefined : job();
          })
          .catch((err: unknown) =>
            service.log.error({ err }, `${name} failed`)
          );
      }
      return last;
    };
  }

  const settle = serially('timed jobs', () =>
    service.write(async (work) => {
      await lapseRegistrations(work);
      await settleReservations(work);
      await sendReminders(work);
      await queueDueNotices(work);
      await queueDigests(work);
      const now = Date.parse(work.now);
      if (now - tidiedAt >= TIDY_EVERY_MS) {
        tidiedAt = now;
        await removeExpired(work);
      }
    })
  );
  const report = serially('check-in', () => checkIn(service));
  const courier = new Courier(service, transport, {
    composers: {
      notice: pinMail('notice', SUBJECTS),
      reminder: pinMail('reminder', SUBJECTS),
      resend: pinMail('resend', SUBJECTS),
      digest: composeDigest,
    },
    onRefused: markRefusing,
  });
  const sendMail = serially('mail delivery', () =>
    courier.deliver(stopping.signal)
  );
  const runDue = async (): Promise<void> => {
    await Promise.all([report(), settle()]);
    await sendMail();
  };

  await Promise.all([report(), settle()]);
  service.wakeups.on('mail', () => void sendMail());
  const timer = setInterval(() => void runDue(), TICK_MS);
  return {
    runDue,
    async stop() {
      clearInterval(timer);
      stopping.abort();
      await runDue();
      transport.close();
      await checkOut(service).catch((err: unknown) =>
        service.log.warn({ err }, 'check-out failed')
      );
    },
  };
}
