import {
  instantAt,
  PICKUP_PLACE_REQUIRED,
  reservationInput,
  type ReservationInput,
  serviceInput,
  type ServiceInput,
  typedCount,
  typedDay,
  typedTime,
} from '@agenda/contract';
import * as z from 'zod';

import { nightsSchema } from './NightsFields';

const { shape } = reservationInput;

const booking = nightsSchema.extend({
  roomTypeId: shape.roomTypeId,
  eventId: shape.eventId,
  guests: typedCount.pipe(shape.guests),
  notes: shape.notes,
});

// A service's fields count only while it is ticked.
const transport = z.discriminatedUnion('transport', [
  z.object({ transport: z.literal(false) }),
  z.object({
    transport: z.literal(true),
    pickupPlace: serviceInput.shape.pickupPlace.refine(
      Boolean,
      PICKUP_PLACE_REQUIRED
    ),
    pickupDay: typedDay,
    pickupTime: typedTime,
  }),
]);
const press = z.discriminatedUnion('press', [
  z.object({ press: z.literal(false) }),
  z.object({
    press: z.literal(true),
    pressDetails: serviceInput.shape.details,
  }),
]);

export type BookingValues = z.input<typeof booking> &
  Record<'transport' | 'press', boolean> &
  Record<'pickupPlace' | 'pickupDay' | 'pickupTime' | 'pressDetails', string>;

const BLANK = { details: '', pickupPlace: null, pickupAt: null };

export const bookingSchema = booking
  .and(transport)
  .and(press)
  .transform((values): ReservationInput => {
    const services: ServiceInput[] = [];
    if (values.transport) {
      const pickupAt = instantAt(values.pickupDay, values.pickupTime);
      services.push({
        ...BLANK,
        type: 'transport',
        pickupPlace: values.pickupPlace,
        pickupAt,
      });
    }
    if (values.press) {
      services.push({ ...BLANK, type: 'press', details: values.pressDetails });
    }
    const { roomTypeId, eventId, checkIn, checkOut, guests, notes } = values;
    return { roomTypeId, eventId, checkIn, checkOut, guests, notes, services };
  }) as unknown as z.ZodType<ReservationInput, BookingValues>;

export const BOOKING_FIELDS = {
  'services.0.pickupPlace': 'pickupPlace',
  'services.0.pickupAt': 'pickupDay',
  'services.0.details': 'pressDetails',
  'services.1.details': 'pressDetails',
};
