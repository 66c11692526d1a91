import {
  bookingProblems,
  currentInstant,
  type ReservationInput,
  SERVICE_NAMES,
  stateOfCapital,
} from '@agenda/contract';
import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { confirmOrDecline } from '@app/hooks/useAction';
import { useRemote } from '@app/hooks/useRemote';
import { useSavingForm } from '@app/hooks/useSavingForm';
import type { ScreenProps } from '@app/navigation/routes';
import { book, oneStay } from '@app/services/lodging';
import { knownEvent } from '@app/stores/knownEvents';
import { Heading } from '@components/Details';
import { Panel } from '@components/Panel';
import { countOf } from '@localization/phrases';

import {
  FieldPair,
  FormCheck,
  FormMoment,
  FormPage,
  FormSelect,
  FormText,
} from '../common/Form';
import { ZoneHint } from '../common/ZoneHint';

import { BOOKING_FIELDS, bookingSchema } from './bookingForm';
import { BookingReview } from './BookingReview';
import { NightsFields, nightsValues, readNights } from './NightsFields';

function Services({ state }: { state?: string }): ReactElement {
  const { t } = useTranslation();
  const [transport, press] = useWatch({
    name: ['transport', 'press'],
  }) as boolean[];
  return (
    <Panel title={t('lodging.services')}>
      <FormCheck name='transport' label={SERVICE_NAMES.transport} />
      {transport && (
        <>
          <FormText name='pickupPlace' label={t('lodging.pickupPlace')} />
          <FieldPair>
            <FormMoment
              mode='date'
              name='pickupDay'
              label={t('lodging.pickupDay')}
            />
            <FormMoment
              mode='time'
              name='pickupTime'
              label={t('lodging.pickupTime')}
            />
          </FieldPair>
          <ZoneHint name='pickup' state={state} />
        </>
      )}
      <FormCheck name='press' label={SERVICE_NAMES.press} />
      {press && (
        <FormText
          name='pressDetails'
          label={t('lodging.pressDetails')}
          multiline
        />
      )}
    </Panel>
  );
}

export function BookingScreen({
  route,
  navigation,
}: ScreenProps<'Booking'>): ReactElement {
  const { t } = useTranslation();
  const { stay, nights, eventId = null } = route.params;
  const roomOf = ({
    roomTypeId,
  }: ReservationInput): (typeof stay.roomTypes)[number] | undefined =>
    stay.roomTypes.find(({ id }) => id === roomTypeId);
  const dates = nightsValues(nights);
  const form = useSavingForm({
    schema: bookingSchema,
    initial: {
      ...dates,
      eventId,
      roomTypeId:
        (stay.roomTypes.find(({ roomsFree }) => roomsFree) ?? stay.roomTypes[0])
          ?.id ?? '',
      guests: '1',
      notes: '',
      transport: false,
      pickupPlace: '',
      pickupDay: dates.checkIn,
      pickupTime: '',
      press: false,
      pressDetails: '',
    },
    apiFields: BOOKING_FIELDS,
    problems: (input) =>
      bookingProblems(input, roomOf(input)?.maxGuests ?? 0, currentInstant()),
    async save(input, key) {
      await confirmOrDecline({
        title: t('lodging.summary'),
        content: (
          <BookingReview
            stay={stay}
            booking={input}
            roomLabel={roomOf(input)?.label ?? ''}
          />
        ),
        confirmLabel: t('lodging.submit'),
        dismissLabel: t('form.keepEditing'),
      });
      return book(input, key);
    },
    onSaved: ({ id }) =>
      navigation.dispatch({
        ...StackActions.replace('Reservation', { id }),
        target: navigation.getState().key,
      }),
  });
  const typed = readNights(
    useWatch({ control: form.fields.control }),
    currentInstant()
  ).nights;
  const live = useRemote(oneStay(stay.id, typed ?? nights)).data;
  const roomTypeId = useWatch({
    control: form.fields.control,
    name: 'roomTypeId',
  });
  const chosen = typed && live?.roomTypes.find(({ id }) => id === roomTypeId);
  return (
    <FormPage form={form} submitLabel={t('lodging.review')}>
      <Heading title={stay.name} />
      <NightsFields />
      <FormSelect
        name='roomTypeId'
        label={t('lodging.roomType')}
        hint={
          chosen &&
          `${t('lodging.upToGuests', { count: chosen.maxGuests })} · ${t('lodging.roomsFree', countOf(chosen.roomsFree))}`
        }
        options={stay.roomTypes.map(({ id, label }) => ({ value: id, label }))}
      />
      <FormText name='guests' label={t('lodging.guests')} inputMode='numeric' />
      <Services
        state={stateOfCapital(stay.city) ?? knownEvent(eventId ?? '')?.state}
      />
      <FormText
        name='notes'
        label={t('form.optional', { label: t('lodging.notes') })}
        hint={t('lodging.notesHint')}
        multiline
      />
    </FormPage>
  );
}
