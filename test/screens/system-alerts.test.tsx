import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { configureApi } from "@waidkreis/app/src/api/client";
import { queryClient } from "@waidkreis/app/src/api/queries";
import { servicesAtom } from "@waidkreis/app/src/atoms/services-atoms";
import { store } from "@waidkreis/app/src/atoms/store";
import { NoticeLayer } from "@waidkreis/app/src/components/notices/notice-layer";
import { alertInBackground } from "@waidkreis/app/src/hooks/notices/background-alerts";
import { UserContext } from "@waidkreis/app/src/hooks/session/use-user";
import { removeAllStored } from "@waidkreis/app/src/services/storage";
import { recordingPushGateway } from "@waidkreis/dev/app/recording-push-gateway";
import { QueryClientProvider } from "@tanstack/react-query";
import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import * as TaskManager from "expo-task-manager";
import { Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

jest.mock("expo-secure-store", () => ({ getItemAsync: jest.fn(async () => "session") }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: "a1b2" })),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

const MEMBER = { id: "gisela", role: "member", status: "active", groupId: "eichengrund", group: {} };
const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const Named = ({ route }) => <Text>{`${route.name} ${route.params?.id ?? "tab"}`}</Text>;
const NewsTab = () => (
  <Stack.Navigator>
    <Stack.Screen name="News" component={Named} />
    <Stack.Screen name="Document" component={Named} />
  </Stack.Navigator>
);

function notice(minute, changes = {}) {
  const facts = { id: `n${minute}`, targetId: `d${minute}`, createdAt: `2027-04-01T10:${minute}:00.000Z` };
  return { ...facts, kind: "document", title: `Blatt ${minute}`, alert: true, read: false, ...changes };
}

function openApp() {
  const push = recordingPushGateway();
  store.set(servicesAtom, { push });
  render(
    <QueryClientProvider client={queryClient}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <UserContext value={MEMBER}>
          <NavigationContainer>
            <Tabs.Navigator>
              <Tabs.Screen name="NewsTab" component={NewsTab} />
            </Tabs.Navigator>
            <NoticeLayer />
          </NavigationContainer>
        </UserContext>
      </SafeAreaInsetsContext>
    </QueryClientProvider>,
  );
  return push;
}

/** Runs the task as the system would, and yields the texts of all alerts raised so far. */
async function checkInBackground(items) {
  const adapter = async () => ({ status: 200, data: { items } });
  configureApi({ serverUrl: "", adapter, token: jest.fn(), onReachable: jest.fn() });
  alertInBackground();
  expect(await TaskManager.defineTask.mock.lastCall[1]()).toBe("success");
  return Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.body);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await removeAllStored("");
});

test("the background task raises each unread alert once, and none past the cap", async () => {
  const items = [notice(14, { alert: false }), notice(13), notice(12, { read: true }), notice(11)];
  await checkInBackground(items);
  expect(await checkInBackground(items)).toEqual(["Blatt 11", "Blatt 13"]);
});

test("the background task raises nothing after a sign-out", async () => {
  SecureStore.getItemAsync.mockResolvedValueOnce(null);
  expect(await checkInBackground([notice(11)])).toEqual([]);
});

test("a push shown as a banner opens its item, and is not raised again in the background", async () => {
  const push = openApp();
  await waitFor(() => expect(push.recorded.tokens).toEqual(["a1b2"]));
  await act(async () => push.send(notice(11)));
  fireEvent.press(screen.getByText("Blatt 11"));
  expect(await screen.findByText("Document d11")).toBeTruthy();
  expect(await checkInBackground([notice(12), notice(11)])).toEqual(["Blatt 12"]);
});

test("a tapped alert opens its item from a cold start", async () => {
  await checkInBackground([notice(11)]);
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  openApp();
  expect(await screen.findByText("Document d11")).toBeTruthy();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a phone that hands out no push token still gets the background task", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("No Firebase"));
  const push = openApp();
  await waitFor(() => expect(Notifications.getDevicePushTokenAsync).toHaveBeenCalled());
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(expect.any(String), { minimumInterval: 15 });
  expect(push.recorded.tokens).toEqual([]);
});
