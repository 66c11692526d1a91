import {
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@components/Dialog';

/** Closes this very screen: after a slow answer, another may be on top. */
export function useClose(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch({
      ...StackActions.pop(),
      target: navigation.getState()?.key,
    });
}

/** Asks before unsaved text is lost. What it gives leaves without asking. */
export function useLeaving(hasUnsaved: boolean): (go: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(hasUnsaved, ({ data }) => {
    const question = {
      title: t('form.discardTitle'),
      text: t('form.discardText'),
      confirmLabel: t('form.discard'),
      dismissLabel: t('form.keepEditing'),
    };
    const leave = (): void => navigation.dispatch(data.action);
    if (leaving.current) {
      leave();
    } else {
      void confirm(question).then((agreed) => agreed && leave());
    }
  });

  return (go) => {
    leaving.current = true;
    go();
    leaving.current = false;
  };
}
