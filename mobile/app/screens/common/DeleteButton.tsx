import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClose } from '@app/hooks/useLeaving';

import { ActionButton } from './ActionButton';

interface DeleteButtonProps {
  label: string;
  /** Resolving to false means that the record was only deactivated. */
  remove(): Promise<boolean | void>;
  warning?: string;
  /** Given on a form, so that leaving it asks nothing more. */
  close?(): void;
}

/** Asks, deletes the screen's record, and goes back. */
export function DeleteButton({
  label,
  remove,
  warning,
  close,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useClose();
  return (
    <ActionButton
      kind='outline'
      icon='trash-outline'
      label={label}
      question={{
        title: `${label}?`,
        text: warning ?? t('common.cannotUndo'),
        confirmLabel: t('common.yesDelete'),
      }}
      perform={remove}
      done={(gone) =>
        t(gone === false ? 'staff.stays.deactivated' : 'common.deleted')
      }
      onDone={close ?? closeScreen}
    />
  );
}
