import { formatInstant, type Ticket } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@components/Card';
import { Copy } from '@components/Copy';
import { Heading, IconLine } from '@components/Details';
import { Panel } from '@components/Panel';
import { requesterText } from '@localization/phrases';
import { layout } from '@styles/theme';

import { StatusTag } from '../common/StatusTag';

interface TicketProps {
  ticket: Ticket;
  forStaff?: boolean;
}

const Origin = ({ ticket, forStaff }: TicketProps): ReactElement => (
  <View style={layout.tight}>
    {forStaff && (
      <IconLine icon='person-outline' text={requesterText(ticket.member)} />
    )}
    <IconLine icon='time-outline' text={formatInstant(ticket.createdAt)} />
  </View>
);

export function TicketCard(
  props: TicketProps & { onPress(): void }
): ReactElement {
  const { ticket } = props;
  return (
    <Card onPress={props.onPress}>
      <Copy kind='section'>{ticket.subject}</Copy>
      <Origin {...props} />
      <Copy kind='meta' ink='secondary' numberOfLines={3}>
        {ticket.reply ?? ticket.message}
      </Copy>
      <View style={layout.wrap}>
        <StatusTag status={ticket.status} />
      </View>
    </Card>
  );
}

export function Conversation(props: TicketProps): ReactElement {
  const { t } = useTranslation();
  const { subject, status, message, reply } = props.ticket;
  return (
    <>
      <Heading title={subject}>
        <StatusTag status={status} />
      </Heading>
      <Origin {...props} />
      <Copy selectable>{message}</Copy>
      {reply ? (
        <Panel title={t('support.reply')}>
          <Copy selectable>{reply}</Copy>
        </Panel>
      ) : null}
    </>
  );
}
