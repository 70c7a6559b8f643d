// Each run of the app loads its modules afresh, so they are required and not imported.

const storageModule = () => require('@react-native-async-storage/async-storage');

/** What outlives the app's process. */
const readDevice = () => ({
  tray: require('./trayStandIn').tray,
  keychain: require('./keychainStandIn').keychain,
  scheduler: require('./taskStandIn').scheduler,
  storage: storageModule().__INTERNAL_MOCK_STORAGE__,
});

function copyInto(target, source) {
  for (const [key, value] of Object.entries(source)) {
    if (typeof value !== 'function') target[key] = value instanceof Map ? new Map(value) : value;
  }
}

function forgetModules(url) {
  jest.resetModules();
  jest.doMock('../api/serverUrl', () => ({ serverUrl: url }));
  jest.doMock('../assets/useAppFonts', () => ({ useAppFonts: () => true }));
  jest.doMock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
  jest.doMock('expo-linking', () => ({
    createURL: () => 'beongae://',
    getLinkingURL: () => null,
    useLinkingURL: () => null,
    clearInitialURL() {},
  }));
  jest.doMock('expo-location', () => ({
    Accuracy: {},
    hasServicesEnabledAsync: async () => false,
  }));
}

/**
 * A phone with the whole app on it, against `startRealServer()`. Its `tray`, `keychain`, `scheduler`
 * and `storage` outlive `kill()`, and nothing else does. While the app is open, use the phone's own
 * `screen`, `fireEvent`, `waitFor` and `act`, and `require` what else you need: an import would be
 * another run's. A test file mocks other native modules with `jest.mock`. End with `kill()`.
 */
export function createPhone(server) {
  let running = null;
  const stateListeners = new Set();
  const phone = {
    launch,
    signIn,
    setAppState,
    runBackgroundTasks,
    closeScreens,
    kill,
    press,
    route,
  };

  function startProcess(appState) {
    const { AppState } = require('react-native');
    AppState.currentState = appState;
    AppState.addEventListener = (event, listener) => {
      stateListeners.add(listener);
      return { remove: () => stateListeners.delete(listener) };
    };
    const { client, setToken } = require('../api/client');
    client.defaults.adapter = require('axios/dist/node/axios.cjs').getAdapter('http');
    client.defaults.proxy = false;
    const { queryClient } = require('../stores/queryClient');
    const { queries, mutations } = queryClient.getDefaultOptions();
    // Without this, the cache's clean-up timers keep Jest from exiting.
    queryClient.setDefaultOptions({
      queries: { ...queries, gcTime: Infinity },
      mutations: { ...mutations, gcTime: Infinity },
    });
    require('../index');
    running = {
      AppState,
      setToken,
      queryClient,
      library: require('@testing-library/react-native/pure'),
    };
  }

  async function launch({ appState = 'active' } = {}) {
    if (!running) startProcess(appState);
    const { library } = running;
    library.configure({ asyncUtilTimeout: 30_000 });
    // The server answers when it will, outside any `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    const App = require('../App').default;
    await library.renderAsync(require('react').createElement(App));
    const { screen, fireEvent, waitFor, act } = library;
    Object.assign(phone, { screen, fireEvent, waitFor, act });
  }

  /** Launches as `person`, and resolves once the socket is up and the inbox has come. */
  async function signIn(person) {
    await require('../device/tokenStore').tokenStore.write(person.token);
    await launch();
    await phone.waitFor(() => {
      expect(require('../api/socket').socket.connected).toBe(true);
      expect(require('../stores/notifications/inbox').useInbox.getState().agenda).not.toBeNull();
    });
  }

  const changeState = (state) => {
    running.AppState.currentState = state;
    [...stateListeners].forEach((listener) => listener(state));
  };
  async function setAppState(state) {
    await running.library.act(async () => changeState(state));
  }

  /** With the app dead, the system loads the bundle and draws no screen. */
  function runBackgroundTasks() {
    if (!running) startProcess('background');
    return require('./taskStandIn').runRegisteredTasks();
  }

  /** As Android does to an app that is swiped away while its process lives on. */
  async function closeScreens() {
    await running.library.cleanupAsync();
  }

  /** The app gets no last word: what it writes while being taken down goes to a copy. */
  async function kill() {
    const saved = {};
    for (const [name, part] of Object.entries(readDevice())) copyInto((saved[name] = {}), part);
    if (running) {
      running.setToken(null);
      await closeScreens();
      running.queryClient.clear();
    }
    running = null;
    stateListeners.clear();
    forgetModules(server.url);
    for (const [name, part] of Object.entries(readDevice()))
      copyInto((phone[name] = part), saved[name]);
  }

  async function press(name, role = 'button') {
    phone.fireEvent.press((await phone.screen.findAllByRole(role, { name })).at(-1));
  }

  function route() {
    const { navigationRef } = require('../stores/navigation');
    return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  }

  forgetModules(server.url);
  return Object.assign(phone, readDevice());
}
