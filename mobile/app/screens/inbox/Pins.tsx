import type { Notice } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePins } from '@app/hooks/usePins';
import { openDestination } from '@app/navigation/destinations';
import { destinationOf } from '@app/services/push/entries';
import { report } from '@app/stores/receipts';
import { Button } from '@components/Button';
import { Callout } from '@components/Callout';
import { LinkedCopy } from '@components/links';
import { layout } from '@styles/theme';

/** The next card takes a confirmed one's place, under the same finger. */
const DOUBLE_TAP_MS = 500;
let lastTapAt = -Infinity;

function confirmPin({ id }: Notice): void {
  if (performance.now() - lastTapAt > DOUBLE_TAP_MS) {
    lastTapAt = performance.now();
    void report('read', [id]);
  }
}

/** Every pinned notice, or those of the event that is on screen. */
export function Pins({ eventId }: { eventId?: string }): ReactElement[] {
  const { t } = useTranslation();
  return usePins()
    .filter((pin) => pin.eventId === (eventId ?? pin.eventId))
    .map((pin) => (
      <Callout
        key={pin.id}
        tone={pin.type === 'event_cancelled' ? 'brand' : 'warning'}
        title={pin.title}
      >
        <LinkedCopy text={pin.body} />
        <View style={layout.row}>
          {!eventId && (
            <Button
              kind='plain'
              label={t(pin.eventId ? 'inbox.seeEvent' : 'inbox.seeReservation')}
              onPress={() => openDestination(destinationOf(pin))}
            />
          )}
          <Button
            grow
            label={t('inbox.aware')}
            onPress={() => confirmPin(pin)}
          />
        </View>
      </Callout>
    ));
}
