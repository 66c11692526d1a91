import { cleanLine } from '@agenda/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toastDone } from '@app/hooks/useAction';
import { deleteAccount } from '@app/services/account';
import { leave } from '@app/stores/session';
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
    await deleteAccount();
    await leave();
    toastDone(t('privacy.deleted'));
  }
  return (
    <Page
      footer={
        <ActionButton
          label={t('privacy.deleteNow')}
          disabled={cleanLine(typed).toUpperCase() !== WORD}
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
