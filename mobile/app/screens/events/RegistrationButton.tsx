import {
  type EventRecord,
  isActive,
  registrationObstacle,
  registrationsCanChange,
} from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@app/hooks/useNow';
import { cancelRegistration, registerFor } from '@app/services/events';

import { ActionButton } from '../common/ActionButton';
import { offerInstantDeliveryOnce } from '../profile/offerInstantDelivery';

/** The button pinned under an event. */
export function RegistrationButton({
  event,
}: {
  event: EventRecord;
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const mine = event.myRegistration;
  if (mine && isActive(mine)) {
    return (
      <ActionButton
        key='cancel'
        kind='outline'
        label={t('events.cancelRegistration')}
        obstacle={
          !registrationsCanChange(event, now) &&
          registrationObstacle(event, now)
        }
        question={{
          title: t('events.cancelTitle'),
          text: t('events.cancelText'),
          confirmLabel: t('common.yesCancel'),
        }}
        perform={() => cancelRegistration(mine.id)}
        done={t('events.registrationCancelled')}
      />
    );
  }
  return (
    <ActionButton
      key='register'
      label={t('events.register')}
      obstacle={registrationObstacle(event, now)}
      perform={(key) => registerFor(event.id, key)}
      done={({ status }) =>
        t(status === 'pending' ? 'events.requested' : 'events.registered')
      }
      onDone={offerInstantDeliveryOnce}
    />
  );
}
