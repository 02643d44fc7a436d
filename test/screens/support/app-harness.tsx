import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanupAsync, render } from "@testing-library/react-native";
import { calendarViewAtom } from "@waidkreis/app/src/atoms/calendar-atoms";
import { onlineAtom } from "@waidkreis/app/src/atoms/connection-atoms";
import { questionAtom, remarkAtom } from "@waidkreis/app/src/atoms/feedback-atoms";
import { inviteCodeAtom, signInTokenAtom } from "@waidkreis/app/src/atoms/link-atoms";
import { mayLocateAtom } from "@waidkreis/app/src/atoms/map-atoms";
import { languageAtom, themeChoiceAtom } from "@waidkreis/app/src/atoms/preference-atoms";
import { beginSession, endSession, sessionAtom } from "@waidkreis/app/src/atoms/session-atoms";
import { store } from "@waidkreis/app/src/atoms/store";
import { createApp } from "@waidkreis/app/src/create-app";
import { alertInBackground } from "@waidkreis/app/src/hooks/notices/background-alerts";
import { screens } from "@waidkreis/app/src/navigation/screens";
import { urlOf } from "@waidkreis/contracts/routes/route";
import { recordingPushGateway } from "@waidkreis/dev/app/recording-push-gateway";
import { File, Paths } from "expo-file-system";
import { format } from "node:util";
import { Profiler } from "react";
import { AppState, Dimensions, Linking } from "react-native";
import { createAxiosAdapter } from "../../memory-api/axios-adapter";
import { MemoryApi } from "../../memory-api/memory-api";
import { device, resetDevice, subscribeToDevice } from "./device";
import { clearDirectory } from "./media-files";
import { createSession, NOW, seedSampleGroup } from "./sample-group";
import { flushUpdates, recordCommit } from "./user-actions";

export const SERVER_URL = "https://waidkreis.test";

/** The current test's in-memory API, push gateway and sample data. Importing this module registers the hooks. */
export let api, push, users, ids;
let consoleMessages;

// React captures a stack trace for every element. Jest raises the limit to 100 frames, which slows rendering.
Error.stackTraceLimit = 10;
// The preset's jest.fn() would record each of the scheduler's calls.
performance.now = () => Date.now();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  consoleMessages = [];
  for (const level of ["error", "warn"]) {
    jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)));
  }

  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  Linking.getInitialURL.mockImplementation(async () => device.initialUrl);
  Linking.addEventListener.mockImplementation(subscribeToDevice);
  AppState.addEventListener.mockImplementation((_type, listener) => subscribeToDevice("appState", listener));

  api = new MemoryApi(SERVER_URL);
  push = recordingPushGateway();
  ({ users, ids } = seedSampleGroup(api));
});

afterEach(async () => {
  await terminateApp();
  await endSession();
  store.set(inviteCodeAtom, "");
  store.set(themeChoiceAtom, "system");
  store.set(languageAtom, "de");
  store.set(calendarViewAtom, "list");
  await AsyncStorage.clear();
  clearDirectory(Paths.document);
  clearDirectory(Paths.cache);
  resetDevice();
  jest.useRealTimers();
  expect(consoleMessages).toEqual([]);
});

/** Unmounts the app and resets the atoms that are not persisted. Device storage is kept. */
export async function terminateApp() {
  await cleanupAsync();
  for (const atom of [sessionAtom, onlineAtom, questionAtom, remarkAtom, signInTokenAtom, mayLocateAtom]) {
    store.set(atom, atom.init);
  }
}

/** Cold-starts the app with `url` as the launch URL. With `user`, a session is stored on the device first. */
export async function launchApp({ user, url = null } = {}) {
  if (user) {
    await beginSession(createSession(api, user.email));
    await terminateApp();
  }
  device.initialUrl = url;
  const sendRequest = createAxiosAdapter(api, {
    isOnline: () => device.isOnline,
    readFile: (uri) => new File(uri).bytesSync(),
  });
  async function httpAdapter(config) {
    await device.interceptRequest?.(config);
    return sendRequest(config);
  }
  alertInBackground();
  const App = createApp({ serverUrl: SERVER_URL, httpAdapter, push });
  render(
    <Profiler id="app" onRender={recordCommit}>
      <App />
    </Profiler>,
  );
  await flushUpdates();
}

/** Cold-starts the app through the deep link of `screenName`. Stacked screens open in the `tab` segment. */
export function launchScreen(user, screenName, params = {}, tab = "more") {
  const { path } = screens[screenName];
  const query = Object.fromEntries(Object.entries(params).filter(([name]) => !path.includes(`:${name}`)));
  const tabPrefix = user?.groupId ? `/${tab}` : "";
  return launchApp({ user, url: SERVER_URL + urlOf({ path: `${tabPrefix}/${path}` }, { params, query }) });
}
