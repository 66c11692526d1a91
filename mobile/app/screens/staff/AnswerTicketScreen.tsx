import { cleanText, replyInput } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSavingForm } from '@app/hooks/useSavingForm';
import type { ScreenProps } from '@app/navigation/routes';
import { closeTicket, replyToTicket } from '@app/services/support';
import { Page } from '@components/Page';

import { ActionButton } from '../common/ActionButton';
import { FormPage, FormText } from '../common/Form';
import { Conversation } from '../support/TicketParts';

export function AnswerTicketScreen({
  route,
}: ScreenProps<'AnswerTicket'>): ReactElement {
  const { t } = useTranslation();
  const { ticket } = route.params;
  const form = useSavingForm({
    schema: replyInput,
    initial: { reply: '' },
    save: ({ reply }) => replyToTicket(ticket.id, reply),
    done: t('staff.tickets.replied'),
  });
  const typed = cleanText(
    useWatch({ control: form.fields.control, name: 'reply' })
  );
  const close = ticket.status !== 'closed' && (
    <ActionButton
      kind='outline'
      label={t('staff.tickets.close')}
      question={{
        title: `${t('staff.tickets.close')}?`,
        text: t(
          typed ? 'staff.tickets.closesWithReply' : 'staff.tickets.closesAlone'
        ),
        confirmLabel: t('staff.tickets.yesClose'),
      }}
      perform={() => closeTicket(ticket.id, typed || undefined)}
      done={t('staff.tickets.closed')}
      onDone={form.close}
    />
  );
  return ticket.status === 'open' ? (
    <FormPage form={form} submitLabel={t('staff.tickets.send')}>
      <Conversation forStaff ticket={ticket} />
      <FormText name='reply' label={t('support.reply')} multiline />
      {close}
    </FormPage>
  ) : (
    <Page footer={close}>
      <Conversation forStaff ticket={ticket} />
    </Page>
  );
}
