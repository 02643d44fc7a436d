import * as mockSystem from "./device";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

jest.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "de-DE", languageCode: "de" }] }));

jest.mock("expo-secure-store", () => ({
  getItemAsync: jest.fn(async (key) => mockSystem.device.keychain.get(key) ?? null),
  setItemAsync: async (key, value) => void mockSystem.device.keychain.set(key, value),
  deleteItemAsync: async (key) => void mockSystem.device.keychain.delete(key),
}));

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    const reportState = () => listener({ isConnected: mockSystem.device.isOnline });
    // NetInfo reports the current state to every new listener.
    void Promise.resolve().then(reportState);
    return mockSystem.subscribeToDevice("connection", reportState).remove;
  },
}));

jest.mock("expo-location", () => {
  const { device, deviceEvents, assertPermission, getPermission, requestPermission } = mockSystem;
  const getLocation = () => ({ coords: { latitude: device.position.lat, longitude: device.position.lng } });
  return {
    Accuracy: { High: 4 },
    getForegroundPermissionsAsync: () => getPermission("location"),
    requestForegroundPermissionsAsync: () => requestPermission("location"),
    async getCurrentPositionAsync() {
      await assertPermission("location");
      // The native call has no timeout.
      if (!device.position) await new Promise((resolve) => deviceEvents.once("gpsFix", resolve));
      return getLocation();
    },
    async watchPositionAsync(_options, listener) {
      await assertPermission("location");
      if (device.position) listener(getLocation());
      return { remove: jest.fn() };
    },
  };
});

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(taskName, options) {
    const { defineTask } = jest.requireMock("expo-task-manager");
    if (!defineTask.mock.calls.some(([name]) => name === taskName))
      throw new Error(`Task '${taskName}' is not defined.`);
    mockSystem.device.backgroundTaskOptions.set(taskName, options);
  },
}));

jest.mock("expo-notifications", () => {
  const { device, getPermission, requestPermission, subscribeToDevice } = mockSystem;
  return {
    AndroidImportance: { DEFAULT: 5 },
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: () => getPermission("notifications"),
    requestPermissionsAsync: () => requestPermission("notifications"),
    async getDevicePushTokenAsync() {
      if (!device.pushToken) throw new Error("Default FirebaseApp is not initialized.");
      return { data: device.pushToken };
    },
    async scheduleNotificationAsync(request) {
      device.notifications.push({ request });
      return request.identifier;
    },
    async dismissAllNotificationsAsync() {
      device.notifications = [];
    },
    getLastNotificationResponse: () => device.lastNotificationResponse,
    clearLastNotificationResponse() {
      device.lastNotificationResponse = null;
    },
    addNotificationResponseReceivedListener: (listener) => subscribeToDevice("notificationResponse", listener),
  };
});
