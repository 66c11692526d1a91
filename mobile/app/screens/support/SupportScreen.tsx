import { type Ticket, type TicketInput, ticketInput } from '@agenda/contract';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toastDone } from '@app/hooks/useAction';
import { useRemoteList } from '@app/hooks/useRemote';
import { type SavingForm, useSavingForm } from '@app/hooks/useSavingForm';
import { goTo } from '@app/navigation/routes';
import { myTickets, openTicket } from '@app/services/support';
import { Section } from '@components/Details';
import { Panel } from '@components/Panel';

import { FormText, Submit } from '../common/Form';
import { RemoteRows } from '../common/RemoteViews';

import { TicketCard } from './TicketParts';

const TicketRow = ({ item }: { item: Ticket }): ReactElement => (
  <TicketCard ticket={item} onPress={() => goTo('Ticket', { id: item.id })} />
);

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const form: SavingForm<TicketInput, TicketInput> = useSavingForm({
    schema: ticketInput,
    initial: { subject: '', message: '' },
    save: openTicket,
    onSaved() {
      form.fields.reset();
      toastDone(t('support.sent'));
    },
  });
  return (
    <RemoteRows
      showsTimes
      remote={useRemoteList(myTickets)}
      Row={TicketRow}
      empty={{
        small: true,
        icon: 'chatbubbles-outline',
        title: t('support.empty'),
      }}
      header={
        <FormProvider {...form.fields}>
          <Panel title={t('support.new')}>
            <FormText name='subject' label={t('support.subject')} />
            <FormText name='message' label={t('support.message')} multiline />
            <Submit form={form} label={t('support.send')} />
          </Panel>
          <Section icon='chatbubbles-outline' title={t('support.mine')} />
        </FormProvider>
      }
    />
  );
}
