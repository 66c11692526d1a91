import { type EventRecord, isActive } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCached } from '@app/hooks/useRemote';
import { muteEvent, myPrefs } from '@app/services/notices';
import { Callout } from '@components/Callout';
import { Panel } from '@components/Panel';

import { PrefSwitch } from '../common/PrefSwitch';

export function MuteSwitch({ event }: { event: EventRecord }): ReactElement {
  const { t } = useTranslation();
  const prefs = useCached(myPrefs);
  const muted = prefs?.mutedEventIds.includes(event.id) ?? false;
  const unwarned =
    isActive(event.myRegistration) && (muted || prefs?.eventUpdates === false);
  return (
    <Panel>
      <PrefSwitch
        label={t('events.mute')}
        hint={t('events.muteHint')}
        value={muted}
        save={(value) => muteEvent(event.id, value)}
      />
      {unwarned && <Callout tone='warning' text={t('events.unwarned')} />}
    </Panel>
  );
}
