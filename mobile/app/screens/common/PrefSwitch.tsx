import type { NotificationPrefs } from '@agenda/contract';
import { type ReactElement, useState } from 'react';

import { toastRefusal, useAction } from '@app/hooks/useAction';
import { SwitchRow } from '@components/Panel';

interface PrefSwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  save(value: boolean): Promise<NotificationPrefs>;
}

/** Moves at once, and moves back if the server does not take the change. */
export function PrefSwitch({
  value,
  save,
  ...text
}: PrefSwitchProps): ReactElement {
  const action = useAction();
  const [wanted, setWanted] = useState<boolean>();
  const change = (next: boolean): Promise<boolean> =>
    action.run({
      perform() {
        setWanted(next);
        return save(next).finally(() => setWanted(undefined));
      },
      onRefused: toastRefusal,
    });
  return <SwitchRow {...text} value={wanted ?? value} onChange={change} />;
}
