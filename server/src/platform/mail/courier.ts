import type { Service, Work } from '../service';

import type { Mail, Transport } from './transport';

export interface Parcel {
  userId: number;
  mail: Mail;
  settle(work: Work, accepted: boolean): Promise<unknown>;
}

/**
 * Leases a few due mails, so that no other instance takes them. Null means
 * that nothing is due.
 */
export type MailSource = (service: Service) => Promise<Parcel[] | null>;

/** Sends what is due, a few at a time, and records what SMTP accepted. */
export async function deliverMail(
  service: Service,
  transport: Transport,
  sources: MailSource[],
  stopping: AbortSignal
): Promise<void> {
  const send = async ({ userId, mail, settle }: Parcel): Promise<void> => {
    const accepted = await transport.send(userId, mail).then(
      () => true,
      (err: unknown) => {
        service.log.warn({ err }, 'mail not accepted; will retry');
        return false;
      }
    );
    await service.write((work) => settle(work, accepted));
  };
  // Sources take turns, so a long queue in one does not hold up another.
  for (let busy = true; busy && !stopping.aborted;) {
    busy = false;
    for (const source of sources) {
      const parcels = await source(service);
      await Promise.all(parcels?.map(send) ?? []);
      busy ||= parcels !== null;
    }
  }
}
