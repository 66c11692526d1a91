import { type State, STATES } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import { useCached } from '@app/hooks/useRemote';
import { useSavingForm } from '@app/hooks/useSavingForm';
import { myPrefs, patchPrefs } from '@app/services/notices';
import { Choice } from '@components/Choices';
import { Copy } from '@components/Copy';
import { layout } from '@styles/theme';

import { FormPage, useBinding } from '../common/Form';

const schema = z.object({ newEventStates: z.array(z.enum(STATES)) });

function StateChips(): ReactElement {
  const { t } = useTranslation();
  const [{ value, onChange }] = useBinding<State[]>('newEventStates');
  const chip = (
    label: string,
    chosen: boolean,
    next: State[]
  ): ReactElement => (
    <Choice
      key={label}
      role='checkbox'
      look='chips'
      label={label}
      chosen={chosen}
      aria-checked={chosen}
      onPress={() => onChange(next)}
    />
  );
  return (
    <View style={layout.wrap}>
      {chip(t('notifications.allStates'), !value.length, [])}
      {STATES.map((state) =>
        chip(
          state,
          value.includes(state),
          STATES.filter((other) => value.includes(other) !== (other === state))
        )
      )}
    </View>
  );
}

export function NewEventStatesScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSavingForm({
    schema,
    initial: { newEventStates: useCached(myPrefs)?.newEventStates ?? [] },
    save: patchPrefs,
  });
  return (
    <FormPage form={form}>
      <Copy ink='secondary'>{t('notifications.statesHint')}</Copy>
      <StateChips />
    </FormPage>
  );
}
