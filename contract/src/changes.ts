// What a change to an event means, and how it reads.
import {
  dayOf,
  formatInstant,
  formatPeriod,
  timeOf,
  ZONE_LABEL,
} from './dates';
import {
  type EventContent,
  type EventField,
  type EventRecord,
  formatPlace,
  isActive,
} from './events';
import { formatCount } from './fields';
import type { FieldChange, FieldValue, Notice } from './notices';

const isTime = (field: EventField): boolean =>
  field === 'startAt' || field === 'endAt';

/** Reservations store an event's values in this order. */
export const TIME_AND_PLACE = [
  'startAt',
  'endAt',
  'venue',
  'city',
  'state',
  'latitude',
  'longitude',
] as const;

/** Whether someone travelling to the event has to know. */
export const movesEvent = ({ field, from, to }: FieldChange): boolean =>
  TIME_AND_PLACE.some((planned) => planned === field) &&
  from !== to &&
  // Filling in or clearing the map point leaves the venue where it was.
  from !== null &&
  to !== null;

export const isImportant = (change: FieldChange): boolean =>
  movesEvent(change) || (change.field === 'status' && change.to === 'open');

function quote(label: string, change: FieldChange): string {
  const { field, from, to, reverted } = change;
  const show = (value: FieldValue): string => {
    if (isTime(field)) {
      return formatInstant(String(value));
    }
    return typeof value === 'number' ? formatCount(value) : String(value);
  };
  const zone = isTime(field) ? ` (${ZONE_LABEL})` : '';
  if (reverted) {
    return `${label}: voltou a ser ${show(to)}${zone}; desconsidere ${show(from)}`;
  }
  const sameDay = isTime(field) && dayOf(String(from)) === dayOf(String(to));
  const next = sameDay ? timeOf(String(to)) : show(to);
  return `${label}: ${show(from)} → ${next}${zone}`;
}

const mapPoint = ({ reverted }: FieldChange): string =>
  reverted ? 'Ponto no mapa voltou ao anterior' : 'Ponto no mapa atualizado';

// In reading order: a tray shows only the first lines.
const WORDING: Record<EventField, (change: FieldChange) => string> = {
  startAt: (change) => quote('Início', change),
  endAt: (change) => quote('Término', change),
  venue: (change) => quote('Local', change),
  city: (change) => quote('Cidade', change),
  state: (change) => quote('UF', change),
  latitude: mapPoint,
  longitude: mapPoint,
  status: ({ to, reverted }) =>
    `Inscrições ${to === 'open' ? 'abertas' : 'encerradas'}${reverted ? ' novamente' : ''}`,
  title: (change) => quote('Título', change),
  capacity: (change) => quote('Vagas', change),
  requiresApproval: ({ to, reverted }) => {
    if (reverted) {
      return `Inscrição voltou a ${to ? 'exigir' : 'dispensar'} aprovação`;
    }
    return `Inscrição ${to ? 'agora exige' : 'não exige mais'} aprovação`;
  },
  description: ({ reverted }) =>
    reverted ? 'Descrição voltou à versão anterior' : 'Descrição atualizada',
};

export function describeChanges(changes: FieldChange[]): string {
  const lines = Object.entries(WORDING).flatMap(([field, word]) =>
    changes.filter((change) => change.field === field).map(word)
  );
  return [...new Set(lines)].join('\n');
}

export const whenAndWhere = (event: EventContent): string =>
  `${formatPeriod(event.startAt, event.endAt)} (${ZONE_LABEL})\n${formatPlace(event)}`;

/** The text of an event's publication, which follows its edits. */
export const describePublication = (
  event: EventContent
): Pick<Notice, 'title' | 'body'> => ({
  title: `Novo evento: ${event.title}`,
  body:
    event.status === 'cancelled'
      ? 'Este evento foi cancelado.'
      : whenAndWhere(event),
});

const asCancelled = (event: EventRecord): EventRecord => ({
  ...event,
  status: 'cancelled',
  registeredCount: 0,
  myRegistration:
    event.myRegistration && isActive(event.myRegistration)
      ? { ...event.myRegistration, status: 'cancelled' }
      : event.myRegistration,
});

/**
 * A stored copy of an event, brought up to date by its update or cancellation.
 * `complete` is false if the notice cannot tell all that changed; the copy
 * then keeps its version, and the rest has to be fetched. A notice that the
 * copy already reflects gives back the copy itself.
 */
export function applyUpdate(
  event: EventRecord,
  { type, version, changes = [], createdAt }: Notice
): { event: EventRecord; complete: boolean } {
  if (event.status === 'cancelled') {
    return { event, complete: true };
  }
  if (type === 'event_cancelled') {
    return { event: asCancelled(event), complete: false };
  }
  if (version === undefined || version <= event.version) {
    return { event, complete: version !== undefined };
  }
  const quoted = changes.filter(({ field }) => field !== 'description');
  const changed: EventRecord = {
    ...event,
    ...Object.fromEntries(quoted.map(({ field, to }) => [field, to])),
  };
  return version === event.version + 1 && quoted.length === changes.length
    ? { event: { ...changed, version, updatedAt: createdAt }, complete: true }
    : { event: changed, complete: false };
}
