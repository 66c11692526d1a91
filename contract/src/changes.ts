// What a change to an event means, and how it reads.
import { dayOf, formatInstant, formatPeriod, timeOf } from './dates';
import {
  type EventContent,
  type EventField,
  type EventRecord,
  formatPlace,
  isActive,
} from './events';
import { formatCount } from './fields';
import type { FieldChange, FieldValue, Notice } from './notices';
import { foldText } from './text';
import { bothTimes, zoneNote } from './zones';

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
  to !== null &&
  // Nor does mending an accent or a capital move it.
  (typeof to !== 'string' || foldText(String(from)) !== foldText(to));

export const opensRegistrations = ({ field, to }: FieldChange): boolean =>
  field === 'status' && to === 'open';

export const isImportant = (change: FieldChange): boolean =>
  movesEvent(change) || opensRegistrations(change);

const keepsDay = ({ from, to }: FieldChange): boolean =>
  dayOf(String(from)) === dayOf(String(to));

/** What happened, in the words that a title starts with. */
export function headlineOf(changes: FieldChange[]): string {
  const moves = changes.filter(movesEvent);
  if (!moves.length) {
    return changes.some(opensRegistrations)
      ? 'Inscrições abertas'
      : 'Evento alterado';
  }
  if (moves.every(({ reverted }) => reverted)) {
    return 'Mudança desfeita';
  }
  const times = moves.filter(({ field }) => isTime(field));
  if (!times.length) {
    return 'Novo local';
  }
  const when = times.every(keepsDay) ? 'Novo horário' : 'Nova data';
  return times.length < moves.length ? `${when} e local` : when;
}

function quote(label: string, change: FieldChange, state?: string): string {
  const { field, from, to, reverted } = change;
  const show = (value: FieldValue): string => {
    if (isTime(field)) {
      return formatInstant(String(value));
    }
    return typeof value === 'number' ? formatCount(value) : String(value);
  };
  const zone = isTime(field) ? ` (${zoneNote(String(to), state)})` : '';
  if (reverted) {
    return `${label}: voltou a ser ${show(to)}${zone}; desconsidere ${show(from)}`;
  }
  const next =
    isTime(field) && keepsDay(change) ? timeOf(String(to)) : show(to);
  return `${label}: ${show(from)} → ${next}${zone}`;
}

const mapPoint = ({ reverted }: FieldChange): string =>
  reverted ? 'Ponto no mapa voltou ao anterior' : 'Ponto no mapa atualizado';

// In reading order: a tray shows only the first lines.
const WORDING: Record<
  EventField,
  (change: FieldChange, state?: string) => string
> = {
  city: (change) => quote('Cidade', change),
  startAt: (change, state) => quote('Início', change, state),
  endAt: (change, state) => quote('Término', change, state),
  venue: (change) => quote('Local', change),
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

/** `event` is as it stands after the changes. */
export function describeChanges(
  changes: FieldChange[],
  { state, startAt }: { state?: string; startAt?: string } = {}
): string {
  const has = (name: EventField): boolean =>
    changes.some(({ field }) => field === name);
  const lines = Object.entries(WORDING).flatMap(([field, word]) =>
    changes
      .filter((change) => change.field === field)
      .map((change) => word(change, state))
  );
  const onNewClock =
    startAt && has('state') && !has('startAt') && bothTimes(startAt, state);
  return [
    ...new Set(lines),
    ...(onNewClock ? [`Início: ${onNewClock}`] : []),
  ].join('\n');
}

export const whenAndWhere = (event: EventContent): string =>
  `${formatPeriod(event.startAt, event.endAt)} (${zoneNote(event.startAt, event.state)})\n${formatPlace(event)}`;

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
