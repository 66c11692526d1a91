// Screens' addresses. One that has none, such as a form, keeps that of the
// screen beneath it.
import { eventPath } from '@agenda/contract';
import {
  CommonActions,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
  StackActions,
} from '@react-navigation/native';

import { incomingLinks, PATH_BASE } from '@app/services/device/links';

import type { Routes, TabName } from './routes';

const TABS: Record<TabName, string> = {
  Home: '',
  Events: 'eventos',
  Stays: 'estadias',
  News: 'noticias',
  Agenda: 'agenda',
  Staff: 'gestao',
};

const SCREENS: Partial<Record<keyof Routes, string>> = {
  Event: eventPath(':id'),
  Article: 'noticias/:id',
  Reservations: 'reservas',
  Reservation: 'reservas/:id',
  Inbox: 'avisos',
  Profile: 'perfil',
  NotificationSettings: 'notificacoes',
  Privacy: 'privacidade',
  Support: 'suporte',
  Ticket: 'suporte/:id',
  Queue: 'pedidos',
  StaffEvents: 'gestao-eventos',
  ManageEvent: 'gestao-eventos/:id',
  Participants: 'participantes/:id',
  StaffStays: 'gestao-hospedagens',
  ManageStay: 'gestao-hospedagens/:id',
  StaffNews: 'gestao-noticias',
  StaffTickets: 'chamados',
};

type State = PartialState<NavigationState>;

function pathOf({ routes }: State | NavigationState): string {
  const paths = routes.map(({ name, params, state }) =>
    name === 'Tabs'
      ? TABS[(state?.routes[state.index ?? 0]?.name ?? 'Home') as TabName]
      : SCREENS[name as keyof Routes]?.replace(
          ':id',
          (params as { id?: string } | undefined)?.id ?? ''
        )
  );
  return PATH_BASE + (paths.findLast((path) => path !== undefined) ?? '');
}

function stateAt(address: string): State | undefined {
  const [, area = '', id] =
    /^\/?(?:app\/)?([\w-]*)(?:\/([\w-]+))?/.exec(address) ?? [];
  const nameIn = (paths: Record<string, string>): string | undefined =>
    Object.keys(paths).find(
      (name) => paths[name] === (id ? `${area}/:id` : area)
    );
  const [tab, screen] = [nameIn(TABS), nameIn(SCREENS)];
  if (tab) {
    return { routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }] };
  }
  return screen
    ? {
        index: 1,
        routes: [
          { name: 'Tabs' },
          { name: screen, params: id ? { id } : undefined },
        ],
      }
    : undefined;
}

export const linking: LinkingOptions<Routes> = {
  ...incomingLinks,
  getPathFromState: pathOf,
  getStateFromPath: stateAt,
  // A link opens on top, so that a form beneath keeps what was typed.
  getActionFromState: ({ routes }) => {
    const { name = 'Tabs', params } = routes.at(-1) ?? {};
    return (
      name === 'Tabs'
        ? CommonActions.navigate(name, undefined, { pop: true })
        : StackActions.push(name, params)
    ) as never;
  },
};
