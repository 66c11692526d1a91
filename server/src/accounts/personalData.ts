import { removeMailFiles } from '../platform/mail/transport';
import { deleteOwned, type PersonalData } from '../platform/personalData';

import { forgetAttempts } from './attempts';
import { presentProfile } from './profile';
import { endSessions } from './sessions';
import { emailOf, loadUser } from './users';

// Links, queued mail and stored answers hold secrets or copies of what is
// exported elsewhere, so they are only erased.
export const accountData: PersonalData = {
  tables: [
    'users',
    'sessions',
    'links',
    'signUps',
    'mailQueue',
    'storedAnswers',
  ],
  export: async (scope, userId) => ({
    profile: presentProfile(scope, await loadUser(scope, userId)),
    signIns: await scope.db
      .selectFrom('sessions')
      .select(['createdAt', 'expiresAt'])
      .where('userId', '=', userId)
      .execute(),
  }),
  async erase(work, userId) {
    const email = await emailOf(work, userId);
    for (const limit of [
      'guessesPerAccount',
      'mailsPerRecipient',
      'codeGuessesPerRecipient',
      'phoneGuessesPerAccount',
      'emailChangesPerAccount',
    ] as const) {
      await forgetAttempts(work, limit, email);
    }
    await endSessions(work, 'userId', '=', userId);
    await deleteOwned(
      work.db,
      userId,
      'links',
      'signUps',
      'mailQueue',
      'storedAnswers'
    );
    await work.db.deleteFrom('users').where('id', '=', userId).execute();
    work.afterCommit(() => removeMailFiles(work.service.config, userId));
  },
};
