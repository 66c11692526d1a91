import type { ReactElement } from 'react';

import { useRemote, useRemoteRecord } from '@app/hooks/useRemote';
import { useUnreadAbout } from '@app/hooks/useUnreadAbout';
import type { ScreenProps } from '@app/navigation/routes';
import { myTickets, oneTicket } from '@app/services/support';

import { RemotePage } from '../common/RemoteViews';

import { Conversation } from './TicketParts';

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactElement {
  const { id } = route.params;
  useUnreadAbout(id);
  // The list is what stays on the device.
  useRemote(myTickets);
  return (
    <RemotePage
      showsTimes
      remote={useRemoteRecord(id, oneTicket(id), [myTickets])}
    >
      {(ticket) => <Conversation ticket={ticket} />}
    </RemotePage>
  );
}
