// Timed work. Each job acts on what is due inside a write, so it happens once
// however many instances run, and catches up after the service was down.
import { markRefusing } from './accounts/loginEmail';
import { expiredSessions } from './accounts/sessions';
import { composeDigest, describeEvent, queueDigests } from './events/mails';
import { lapseRegistrations } from './events/registrations';
import { sendReminders } from './events/reminders';
import { abandonedFiles } from './files/store';
import { describeReservation } from './lodging/notices';
import { settleReservations } from './lodging/reservations';
import { EXPIRED_NOTICES } from './notifications/expiry';
import { checkIn, checkOut } from './notifications/instances';
import { queueDueNotices } from './notifications/mail/escalation';
import { pinMail } from './notifications/mail/pinMail';
import { mendRestore } from './operations/afterRestore';
import { Courier } from './platform/mail/courier';
import { openTransport } from './platform/mail/transport';
import type { Service } from './platform/service';
import { expiredRows } from './platform/sweeps';

const SUBJECTS = { event: describeEvent, reservation: describeReservation };
const TICK_MS = 5000;
const TIDY_EVERY_MS = 10 * 60_000;

const SWEEPS = [
  expiredRows('links', 'secretHash'),
  expiredRows('attempts', 'key'),
  expiredRows('mailQueue', 'id'),
  expiredRows('signUps', 'sheetHash'),
  expiredRows('storedAnswers', 'userId', 'key'),
  expiredSessions,
  ...EXPIRED_NOTICES,
  abandonedFiles,
];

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
    })
  );
  const tidy = serially('expiry', async () => {
    const now = Date.parse(service.read().now);
    // The clock may have stepped back.
    if (Math.abs(now - tidiedAt) >= TIDY_EVERY_MS) {
      tidiedAt = now;
      for (const sweep of SWEEPS) {
        while (!stopping.signal.aborted && (await service.write(sweep))) {}
      }
    }
  });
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
    await Promise.all([
      Promise.all([report(), settle()]).then(sendMail),
      tidy(),
    ]);
  };

  await service.write(mendRestore);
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
