import * as z from 'zod';

import {
  addDays,
  type Day,
  dayOf,
  daysBetween,
  formatDay,
  formatInstant,
  type Instant,
  ZONE_LABEL,
} from './dates';
import { isActive } from './events';
import {
  coordinateFields,
  count,
  day,
  instant,
  line,
  paragraphs,
  type Problems,
  recordId,
} from './fields';
import { pageQuery } from './http';
import { typedPrice } from './typed';

export const MAX_NIGHTS = 14;
export const NO_VACANCY = 'Sem disponibilidade';
export const PICKUP_PLACE_REQUIRED = 'Informe o local de embarque.';
const PRESS_NOTE = { min: 10, max: 500 };

export const roomTypeContent = z.object({
  label: line(100),
  maxGuests: count(1, 20),
  totalRooms: count(0, 10_000),
  active: z.boolean(),
});
export type RoomTypeContent = z.output<typeof roomTypeContent>;

export const roomTypeInput = roomTypeContent.extend({
  active: z.boolean().default(true),
});

export const roomType = roomTypeContent.extend({
  id: z.string(),
  stayId: z.string(),
});
export type RoomType = z.output<typeof roomType>;

export const stayContent = z.object({
  name: line(200),
  city: line(100),
  address: line(300),
  ...coordinateFields,
  photoFileId: recordId.nullable(),
  nightlyPrice: typedPrice,
  active: z.boolean(),
});
export type StayContent = z.output<typeof stayContent>;

export const stayInput = stayContent.extend({
  latitude: coordinateFields.latitude.default(null),
  longitude: coordinateFields.longitude.default(null),
  photoFileId: recordId.nullable().default(null),
  active: z.boolean().default(true),
});

export const stay = stayContent.extend({
  id: z.string(),
  nightlyPrice: z.string(),
  roomTypes: z.array(
    roomType.extend({
      roomsFree: z.int(),
      /** For staff: the most guests in any of its live reservations. */
      largestParty: z.int().optional(),
    })
  ),
});
export type Stay = z.output<typeof stay>;

/** Left out, the dates are tonight's. */
export const nightsQuery = z.object({
  from: day.optional(),
  to: day.optional(),
});
export const stayQuery = pageQuery.extend(nightsQuery.shape);

export const serviceInput = z.object({
  type: z.enum(['transport', 'press']),
  details: paragraphs(PRESS_NOTE.max, 0).default(''),
  pickupPlace: line(200, 0).nullable().default(null),
  pickupAt: instant.nullable().default(null),
});
export type ServiceInput = z.output<typeof serviceInput>;

export const reservationInput = z.object({
  roomTypeId: recordId,
  eventId: recordId.nullable().default(null),
  checkIn: day,
  checkOut: day,
  guests: count(1, 20),
  notes: paragraphs(1000, 0).default(''),
  services: z
    .array(serviceInput)
    .max(4, 'Peça no máximo 4 serviços.')
    .default([]),
});
export type ReservationInput = z.output<typeof reservationInput>;

export interface Nights {
  checkIn: Day;
  checkOut: Day;
}

export function nightsProblems(
  { checkIn, checkOut }: Nights,
  now: Instant
): Problems {
  const nights = daysBetween(checkIn, checkOut);
  return {
    ...(checkIn < dayOf(now) && {
      checkIn: 'O check-in deve ser hoje ou depois.',
    }),
    ...(nights < 1 && { checkOut: 'O check-out deve ser depois do check-in.' }),
    ...(nights > MAX_NIGHTS && {
      checkOut: `A estadia pode ter no máximo ${MAX_NIGHTS} noites.`,
    }),
  };
}

function serviceProblems(
  service: ServiceInput,
  nights: Nights,
  now: Instant
): Problems {
  if (service.type === 'press') {
    return service.details.length < PRESS_NOTE.min
      ? {
          details: `Descreva a cobertura em ${PRESS_NOTE.min} a ${PRESS_NOTE.max} caracteres.`,
        }
      : {};
  }
  const pickupDay = service.pickupAt && dayOf(service.pickupAt);
  const inRange =
    pickupDay &&
    pickupDay >= addDays(nights.checkIn, -1) &&
    pickupDay <= addDays(nights.checkOut, 1);
  return {
    ...(!service.pickupPlace && {
      pickupPlace: PICKUP_PLACE_REQUIRED,
    }),
    ...(service.pickupAt &&
      service.pickupAt <= now && {
        pickupAt: 'Este horário de embarque já passou.',
      }),
    ...(!inRange && {
      pickupAt: pickupDay
        ? 'O embarque deve ser entre a véspera do check-in e o dia seguinte ao check-out.'
        : 'Informe a data e a hora do embarque.',
    }),
  };
}

export const bookingProblems = (
  booking: ReservationInput,
  maxGuests: number,
  now: Instant
): Problems => ({
  ...nightsProblems(booking, now),
  ...(booking.guests > maxGuests && {
    guests: `Este quarto recebe no máximo ${maxGuests} ${maxGuests > 1 ? 'hóspedes' : 'hóspede'}.`,
  }),
  ...Object.fromEntries(
    booking.services.flatMap((service, index) =>
      Object.entries(serviceProblems(service, booking, now)).map(
        ([field, message]) => [`services.${index}.${field}`, message]
      )
    )
  ),
});

export const serviceRequest = serviceInput.extend({
  id: z.string(),
  reservationId: z.string(),
  status: z.enum(['requested', 'approved', 'declined']),
  /** Its reservation is over, whatever `status` says. */
  ended: z.boolean().optional(),
});
export type ServiceRequest = z.output<typeof serviceRequest>;

export const reservation = reservationInput.extend({
  id: z.string(),
  userId: z.string().nullable(),
  status: z.enum([
    'pending',
    'confirmed',
    'cancelled',
    'declined',
    'completed',
  ]),
  createdAt: z.string(),
  services: z.array(serviceRequest),
  roomLabel: z.string(),
  stay: stay.pick({
    id: true,
    name: true,
    city: true,
    address: true,
    latitude: true,
    longitude: true,
  }),
  eventTitle: z.string().nullable(),
  /** What became of the linked event since this was booked. */
  eventWarning: z.enum(['moved', 'cancelled']).nullable(),
});
export type Reservation = z.output<typeof reservation>;

/** Through 23:59 of the check-in day. */
export const canCancelReservation = (
  booked: Pick<Reservation, 'status' | 'checkIn'>,
  now: Instant
): boolean => isActive(booked) && dayOf(now) <= booked.checkIn;

/** The nights that cover an event: one if it lasts a single day. */
export function nightsFor(
  event: { startAt: Instant; endAt: Instant },
  now: Instant
): Nights {
  const checkIn = dayOf(event.startAt > now ? event.startAt : now);
  const nights = Math.max(1, daysBetween(checkIn, dayOf(event.endAt)));
  return { checkIn, checkOut: addDays(checkIn, Math.min(nights, MAX_NIGHTS)) };
}

export const totalPrice = (nightlyPrice: string, nights: Nights): string =>
  (Number(nightlyPrice) * daysBetween(nights.checkIn, nights.checkOut)).toFixed(
    2
  );

export const nightsOverlap = (a: Nights, b: Nights): boolean =>
  a.checkIn < b.checkOut && b.checkIn < a.checkOut;

export const SERVICE_NAMES = {
  transport: 'Transporte',
  press: 'Cobertura de imprensa',
};

export const formatNights = ({ checkIn, checkOut }: Nights): string =>
  `${formatDay(checkIn)} a ${formatDay(checkOut)}`;

export const formatService = ({
  pickupAt,
  pickupPlace,
  details,
}: ServiceInput): string =>
  [
    pickupPlace,
    pickupAt && `${formatInstant(pickupAt)} (${ZONE_LABEL})`,
    details,
  ]
    .filter(Boolean)
    .join('\n');
