import * as z from 'zod';

import { instant, line, paragraphs } from './fields';

export const REMINDER_MINUTES = 30;

export const appointmentContent = z.object({
  title: line(200),
  startAt: instant,
  endAt: instant,
  place: line(200, 0),
  notes: paragraphs(2000, 0),
});
export type AppointmentContent = z.output<typeof appointmentContent>;

export const appointmentInput = appointmentContent.extend({
  place: appointmentContent.shape.place.default(''),
  notes: appointmentContent.shape.notes.default(''),
});

export const appointment = appointmentContent.extend({
  id: z.string(),
  userId: z.string(),
});
export type Appointment = z.output<typeof appointment>;
