import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Button } from './Button';
import { Copy } from './Copy';
import { Sheet } from './Sheet';

export interface Question {
  title: string;
  text?: string;
  content?: ReactNode;
  confirmLabel: string;
  dismissLabel?: string;
}

const useDialog = create<{ open?: Question & { answer(yes: boolean): void } }>(
  () => ({})
);

export const dismissDialog = (): void =>
  useDialog.getState().open?.answer(false);

/** Asks in a sheet, and resolves to whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  dismissDialog();
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useDialog.setState({ open: undefined });
      resolve(yes);
    };
    useDialog.setState({ open: { ...question, answer } });
  });
}

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const { open } = useDialog();
  return open ? (
    <Sheet
      title={open.title}
      onDismiss={dismissDialog}
      actions={
        <>
          <Button label={open.confirmLabel} onPress={() => open.answer(true)} />
          <Button
            kind='plain'
            label={open.dismissLabel ?? t('common.back')}
            onPress={dismissDialog}
          />
        </>
      }
    >
      {open.text ? <Copy ink='secondary'>{open.text}</Copy> : null}
      {open.content}
    </Sheet>
  ) : null;
}
