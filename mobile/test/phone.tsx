// Drives the native screens. e2e/browser/browser.ts has the same verbs.
import { EventEmitter } from 'node:events';
import { resolve } from 'node:path';

import { logVerbs, newLog } from '../../e2e/log';
import {
  eventually,
  HOME_ZONE,
  openStage,
  zoneLabeller,
} from '../../e2e/stage';
import { enterThroughPage, PASSWORD } from '../../server/test/client';

import { startProcess } from './process';

/* eslint-disable @typescript-eslint/no-require-imports -- each start loads the app afresh */

/** Nothing listens on this port, as nothing answers in airplane mode. */
const NOWHERE = 'http://127.0.0.1:1';

function newDevice(url, permission) {
  const events = new EventEmitter().setMaxListeners(0);
  const device = {
    ...Object.fromEntries(
      ['keychain', 'storage', 'tray', 'scheduled', 'channels', 'files'].map(
        (name) => [name, new Map()]
      )
    ),
    log: newLog(),
    events,
    permission,
    online: true,
    badge: 0,
    lastTap: null,
    posted: [],
    sockets: [],
    openedLinks: [],
    apiUrl: () => (device.online ? url : NOWHERE),
    dismiss(id) {
      device.tray.delete(id);
      device.log.entryDismissed(id);
    },
    listen(name, listener) {
      events.on(name, listener);
      return { remove: () => void events.off(name, listener) };
    },
  };
  return device;
}

async function openPhone(url, { permission = 'granted', pollMs = null } = {}) {
  const device = (globalThis.device = newDevice(url, permission));
  let library;
  let screen;
  let appState;
  let running;

  /** Starts the app's JavaScript, with screens unless the system woke it. */
  function launch(state = 'active') {
    jest.resetModules();
    appState = require('react-native').AppState;
    appState.currentState = device.state = state;
    appState.addEventListener = (name, listener) =>
      device.listen(`app-${name}`, listener);
    Object.assign(require('react-native').Linking, {
      getInitialURL: async () => null,
      addEventListener: device.listen,
      openURL: async (address) => device.openedLinks.push(address),
    });
    library = require('@testing-library/react-native/pure');
    running = startProcess(device.log);
    require('../index');
    if (state === 'active') {
      screen = library.render(
        require('react').createElement(require('@app/App').App, { pollMs })
      );
    }
  }
  async function quit() {
    screen?.unmount();
    screen = undefined;
    require('@app/stores/cache').clearCache();
    require('@app/services/http').setCredentials(undefined);
    device.events.removeAllListeners();
    device.sockets
      .splice(0)
      .forEach((socket) => socket.removeAllListeners('close').terminate());
    // What was already on its way to storage gets there.
    await require('@app/services/vault').readVault('index');
    running.end();
  }
  function moveTo(state) {
    appState.currentState = device.state = state;
    device.events.emit('app-change', state);
  }

  function notShown(words) {
    const shown = screen
      .queryAllByText(/\w/)
      .map(({ children }) => children.join(''));
    throw new Error(`${words} is not among: ${shown.join(' | ')}`);
  }
  const control = (name) =>
    screen.queryAllByRole(/^(button|tab|link|checkbox|switch)$/, { name })[0] ??
    // The testing library gives Android's switch no role.
    screen
      .queryAllByLabelText(name)
      .find(({ type }) => type === 'AndroidSwitch') ??
    notShown(name);
  const matches = (words) => [
    ...screen.queryAllByText(words),
    ...screen.queryAllByLabelText(words),
  ];
  const field = (label) => eventually(() => screen.getAllByLabelText(label)[0]);
  const isDisabled = (element) =>
    Boolean(element.props.accessibilityState?.disabled);
  const tap = (name) =>
    eventually(() => {
      const element = control(name);
      expect(isDisabled(element)).toBe(false);
      // Not awaited: a handler may be waiting for the next tap.
      void (element.type.includes('Switch')
        ? library.fireEvent(
            element,
            'valueChange',
            !(element.props.value ?? element.props.on)
          )
        : library.fireEvent.press(element));
    });

  async function chooseMoment(label, typed) {
    device.momentDialog = undefined;
    await tap(label);
    const picker =
      device.momentDialog ?? screen.getByTestId('moment-picker').props;
    expect(picker.timeZoneName).toBe(HOME_ZONE);
    const wallClock = typed.includes('/')
      ? `${typed.split('/').reverse().join('-')}T12:00`
      : `2027-01-01T${typed}`;
    library.act(() =>
      picker.onValueChange({}, new Date(`${wallClock}:00-03:00`))
    );
    await (device.momentDialog ?? tap('Concluir'));
  }

  async function enter(button, email, password) {
    device.signInSheet = async (address) => ({
      type: 'success',
      url: (await enterThroughPage(address, { email, password })).headers
        .location,
    });
    await tap(button);
  }

  launch();
  return {
    ...logVerbs(device.log, {
      flush: () => undefined,
      ping: () => device.log.link.key.send('{"type":"ping"}'),
    }),
    hurry: (ms) => running.hurry(ms),
    device,
    launch,
    quit,
    moveTo,
    tap,
    screen: () => screen,
    isDisabled: async (name) =>
      isDisabled(await eventually(() => control(name))),
    async fill(label, text) {
      const element = await field(label);
      return element.type === 'TextInput'
        ? library.fireEvent.changeText(element, text)
        : chooseMoment(label, text);
    },
    async pick(label, option) {
      const inSheet = require('react-native').Platform.OS === 'ios';
      await (inSheet ? tap(label) : field(label));
      await eventually(() => {
        const { props } = screen
          .UNSAFE_getAllByType(require('@react-native-picker/picker').Picker)
          .findLast((picker) => picker.props.accessibilityLabel === label);
        const { value } = props.children.find(
          (item) => item.props.label === option
        ).props;
        library.act(() => void props.onValueChange(value));
      });
      await (inSheet && tap('Concluir'));
    },
    async valueOf(label) {
      const { props } = await field(label);
      return props.value ?? props.accessibilityValue.text;
    },
    see: (words, timeout?) =>
      eventually(() => matches(words).length || notShown(words), timeout),
    seeNo: (words) => eventually(() => expect(matches(words).length).toBe(0)),
    seePhoto: () =>
      eventually(() =>
        expect(
          screen.getAllByTestId('photo', { includeHiddenElements: true })[0]
            .props.source.uri
        ).toMatch(/^data:image\/jpeg;base64,\/9j/)
      ),
    signIn: (email, password = PASSWORD) => enter('Entrar', email, password),
    signUp: (email) => enter('Criar conta', email, PASSWORD),
    choosePhoto: () => tap('Galeria'),
    async reopen(whileClosed?) {
      await quit();
      await whileClosed?.();
      launch();
    },
    openLink: (path) =>
      device.events.emit('url', { url: `agendalegislativa://${path}` }),
    async setOnline(online) {
      device.online = online;
      device.sockets.splice(0).forEach((socket) => socket.terminate());
      device.events.emit('network', { isConnected: online });
    },
    async answerPermission(answer, ask) {
      device.permissionAnswer = answer;
      await ask();
    },
    async allowInSettings() {
      await tap('Abrir ajustes do aparelho');
      expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
      moveTo('background');
      device.permission = 'granted';
      moveTo('active');
    },
    tapInTray(request) {
      device.lastTap = { notification: { request, date: Date.now() } };
      device.dismiss(request.identifier);
      device.events.emit('tap', device.lastTap);
    },
    badge: async () => device.badge,
    stored: async () => [...device.storage].map((entry) => entry.join('')),
    async shared(share) {
      await share();
      await eventually(() =>
        expect([Boolean(device.lastShared), device.files.size]).toEqual([
          true,
          0,
        ])
      );
      return device.lastShared;
    },
    links: async () =>
      screen
        .getAllByRole('link')
        .map((link) =>
          library.within(link).getAllByText(/./).at(-1).children.join('')
        ),
    async linkOpenedBy(open) {
      await open();
      return eventually(() => device.openedLinks.pop().toString());
    },
  };
}

export function journey(name, play) {
  test(name, async () => {
    const errors = jest
      .spyOn(console, 'error')
      .mockImplementation(() => undefined);
    // React Navigation's stack warns of a deprecation on every start.
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const stage = await openStage(resolve(__dirname, '../..'));
    let app;
    const phone = async (options) =>
      (app = await openPhone(stage.url, options));
    try {
      await play({ ...stage, phone, zoned: zoneLabeller(process.env.TZ) });
      // The app runs on real time and sockets, outside React's act().
      expect(
        errors.mock.calls.filter(
          ([message]) => !String(message).includes('act(')
        )
      ).toEqual([]);
    } finally {
      await app?.quit();
      await stage.close();
      errors.mockClear();
    }
  });
}
