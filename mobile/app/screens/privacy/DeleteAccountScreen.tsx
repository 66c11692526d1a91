import { cleanLine } from '@agenda/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmOrDecline, toastDone } from '@app/hooks/useAction';
import { myProfile } from '@app/services/account';
import { asFailure, Failure } from '@app/services/http';
import { staffSummary } from '@app/services/queue';
import { cached, fetchNow } from '@app/stores/cache';
import { eraseAccount } from '@app/stores/session';
import { Callout } from '@components/Callout';
import { Copy } from '@components/Copy';
import { TextField } from '@components/fields/TextField';
import { Page } from '@components/Page';

import { ActionButton } from '../common/ActionButton';

const WORD = 'EXCLUIR';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  async function erase(): Promise<void> {
    const { isStaff, consentAt } = cached(myProfile) ?? {};
    if (
      isStaff &&
      consentAt &&
      (await fetchNow(staffSummary)).staffAccounts < 2
    ) {
      await confirmOrDecline({
        title: t('privacy.lastStaffTitle'),
        text: t('privacy.lastStaffText'),
        confirmLabel: t('privacy.deleteAnyway'),
      });
    }
    await eraseAccount().catch((error: unknown) => {
      throw asFailure(error).isTemporary
        ? new Failure(0, t('privacy.unconfirmedDeletion'))
        : error;
    });
    toastDone(t('privacy.deleted'));
  }
  return (
    <Page
      footer={
        <ActionButton
          label={t('privacy.deleteNow')}
          obstacle={
            cleanLine(typed).toUpperCase() !== WORD &&
            t('privacy.wordMissing', { word: WORD })
          }
          perform={erase}
        />
      }
    >
      <Callout
        tone='warning'
        title={t('common.cannotUndo')}
        text={t('privacy.deleteText')}
      />
      <Copy ink='secondary'>{t('privacy.deleteHistory')}</Copy>
      <TextField
        label={t('privacy.typeWord', { word: WORD })}
        value={typed}
        onChange={setTyped}
        autoCapitalize='characters'
        autoCorrect={false}
      />
    </Page>
  );
}
