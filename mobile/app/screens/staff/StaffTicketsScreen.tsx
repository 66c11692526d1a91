import {
  type Ticket,
  TICKET_STATUSES,
  type TicketStatus,
} from '@agenda/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoteList } from '@app/hooks/useRemote';
import { goTo } from '@app/navigation/routes';
import { staffTickets } from '@app/services/support';
import { Choices } from '@components/Choices';

import { RemoteRows } from '../common/RemoteViews';
import { TicketCard } from '../support/TicketParts';

const TicketRow = ({ item }: { item: Ticket }): ReactElement => (
  <TicketCard
    forStaff
    ticket={item}
    onPress={() => goTo('AnswerTicket', { ticket: item })}
  />
);

export function StaffTicketsScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<TicketStatus>('open');
  return (
    <RemoteRows
      showsTimes
      remote={useRemoteList(staffTickets(status))}
      Row={TicketRow}
      empty={{
        icon: 'chatbubbles-outline',
        title: t('support.empty'),
        hint: t('staff.tickets.emptyHint'),
      }}
      header={
        <Choices
          look='chips'
          options={TICKET_STATUSES}
          labelOf={(option) => t(`staff.tickets.statuses.${option}`)}
          value={status}
          onChange={setStatus}
        />
      }
    />
  );
}
