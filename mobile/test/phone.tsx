// Drives the native screens. e2e/browser/browser.ts has the same verbs.
import { resolve } from 'node:path';

import { logVerbs } from '../../e2e/log';
import {
  eventually,
  HOME_ZONE,
  openStage,
  zoneLabeller,
} from '../../e2e/stage';
import { enterThroughPage, PASSWORD } from '../../server/test/client';

import { startProcess } from './process';
import { setClockAhead } from './system/clock';
import { installNotifyKit } from './system/notifyKit';
import { newDevice } from './system/state';

/* eslint-disable @typescript-eslint/no-require-imports -- each start loads the app afresh */

export const isAndroid = process.env.EXPO_OS === 'android';

async function openPhone(
  url,
  { permission = 'granted', pollMs = null, system } = {}
) {
  const device = (globalThis.device = newDevice(url, {
    permission,
    ...system,
  }));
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
    if (isAndroid && device.build !== 'Expo Go') {
      installNotifyKit(require('react-native'), device);
    }
    running = startProcess(device);
    require('../index');
    if (state === 'active') {
      mount();
    }
  }
  function mount() {
    screen = library.render(
      require('react').createElement(require('@app/App').App, { pollMs })
    );
  }
  function unmount() {
    screen?.unmount();
    screen = undefined;
  }
  async function quit() {
    unmount();
    device.service = undefined;
    device.headlessTasks.clear();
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
    device.events.emit('timers');
  }

  function notShown(words) {
    const shown = screen
      .queryAllByText(/\w/)
      .map(({ children }) => children.join(''));
    throw new Error(`${words} is not among: ${shown.join(' | ')}`);
  }
  const sheets = () =>
    screen
      .UNSAFE_queryAllByType(require('react-native').Modal)
      .map(library.within);
  const control = (name) =>
    [...sheets(), screen].flatMap((part) =>
      part.queryAllByRole(/^(button|tab|link|checkbox|switch)$/, { name })
    )[0] ??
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

  const verbs = logVerbs(device.log, {
    flush: () => undefined,
    ping: () => device.log.link.key.send('{"type":"ping"}'),
  });
  launch();
  return {
    ...verbs,
    setClockAhead,
    hurry: (ms) => running.hurry(ms),
    device,
    launch,
    quit,
    moveTo,
    /** On Android the screens go, and the JavaScript stays for a while. */
    swipeAway() {
      moveTo('background');
      unmount();
    },
    comeBack() {
      moveTo('active');
      mount();
    },
    tap,
    screen: () => screen,
    isDisabled: async (name) =>
      isDisabled(await eventually(() => control(name))),
    async fill(label, text) {
      const element = await field(label);
      // Nothing else lifts a field above Android's keyboard.
      const lifted = screen
        .UNSAFE_getAllByType(require('react-native').KeyboardAvoidingView)
        .some((view) => view.findAll((inner) => inner === element).length);
      expect({ label, lifted }).toEqual({ label, lifted: true });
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
    shows: async (words) => matches(words).length > 0,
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
    choosePhoto: (_file?, button = 'Galeria') => tap(button),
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
      device.events.emit('network', device.network());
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
    badge: async () => (isAndroid ? device.tray.size : device.badge),
    stored: async () => [...device.storage].map((entry) => entry.join('')),
    async shared(share) {
      await share();
      await eventually(() => expect(device.readShared).toBeDefined());
      await verbs.settled();
      return device.readShared();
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
      setClockAhead(0);
      await stage.close();
      errors.mockClear();
    }
  });
}
