import { accountData } from '../accounts/personalData';
import { agendaData } from '../agenda/personalData';
import { registrationData } from '../events/personalData';
import { fileData } from '../files/personalData';
import { lodgingData } from '../lodging/personalData';
import { notificationData } from '../notifications/personalData';
import type { Work } from '../platform/service';
import { supportData } from '../support/personalData';

/** The account is first in an export, and the last to be erased. */
export const PERSONAL_DATA = [
  accountData,
  notificationData,
  registrationData,
  lodgingData,
  agendaData,
  supportData,
  fileData,
];

export async function eraseAccount(work: Work, userId: number): Promise<void> {
  for (const data of PERSONAL_DATA.toReversed()) {
    await data.erase(work, userId);
  }
  work.afterCommit(work.service.engine.scrub);
}
