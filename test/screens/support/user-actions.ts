import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { DeviceEventEmitter, View } from "react-native";
import { device, deviceEvents } from "./device";

const LAYOUT = { x: 0, y: 0, width: 390, height: 640 };
const TIMER_STEP_MS = 20;
const MAX_FLUSH_STEPS = 200;

const measuredElements = new WeakSet();
let commitCount = 0;

// Native views implement this method, but the preset's mock does not.
View.prototype.getBoundingClientRect = () => LAYOUT;

/** The `onRender` callback of the `Profiler` around the app. */
export function recordCommit() {
  commitCount += 1;
}

export function findHostElements(predicate) {
  return screen.UNSAFE_root.findAll((element) => typeof element.type === "string" && predicate(element));
}

/** The test renderer has no layout engine, but maps, charts and the reel pager render only after `onLayout`. */
function dispatchLayoutEvents() {
  for (const element of findHostElements(({ props }) => props.onLayout)) {
    if (measuredElements.has(element)) continue;
    measuredElements.add(element);
    element.props.onLayout({ nativeEvent: { layout: LAYOUT } });
  }
}

/** React Native rejects a string outside `<Text>`, but the test renderer accepts it. */
function assertNoRawText() {
  for (const element of findHostElements(({ type }) => type !== "Text")) {
    const [rawText] = listRawTexts(element);
    if (rawText !== undefined)
      throw new Error(`The string "${rawText}" is rendered outside <Text>, in <${element.type}>.`);
  }
}

/** Returns the strings whose nearest host ancestor is `element`. */
function listRawTexts(element) {
  return element.children.flatMap((child) => {
    if (typeof child === "string") return [child];
    return typeof child.type === "string" ? [] : listRawTexts(child);
  });
}

/** Advances the fake timers until the app stops rendering. */
export async function flushUpdates() {
  for (let step = 0; step < MAX_FLUSH_STEPS; step++) {
    const previousCommitCount = commitCount;
    assertNoRawText();
    await act(async () => {
      dispatchLayoutEvents();
      await jest.advanceTimersByTimeAsync(TIMER_STEP_MS);
    });
    if (commitCount === previousCommitCount) return;
  }
  throw new Error(`The app is still rendering after ${MAX_FLUSH_STEPS} timer steps.`);
}

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await flushUpdates();
}

export async function pressControl(name, role = "button") {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Calls the responder handlers in the order in which React Native calls them for a tap. */
export async function tapSketchMapCentre() {
  const { props } = screen.getByLabelText("Skizze");
  const touch = { pageX: LAYOUT.width / 2, pageY: LAYOUT.height / 2 };
  const startEvent = { nativeEvent: { ...touch, touches: [touch] } };
  await act(async () => {
    props.onStartShouldSetResponderCapture(startEvent);
    props.onStartShouldSetResponder(startEvent);
    props.onResponderGrant(startEvent);
    props.onResponderStart(startEvent);
    props.onResponderRelease({ nativeEvent: { ...touch, touches: [] }, preventDefault: jest.fn() });
  });
  await flushUpdates();
}

async function emitEvent(emitter, eventName, payload) {
  await act(async () => emitter.emit(eventName, payload));
  await flushUpdates();
}

export function pressAndroidBack() {
  return emitEvent(DeviceEventEmitter, "hardwareBackPress");
}

export function openDeepLink(url) {
  return emitEvent(deviceEvents, "url", { url });
}

export function pressNotification(notification) {
  return emitEvent(deviceEvents, "notificationResponse", { notification });
}

export function emitGpsFix(position) {
  device.position = position;
  return emitEvent(deviceEvents, "gpsFix");
}

export function setOnline(isOnline) {
  device.isOnline = isOnline;
  return emitEvent(deviceEvents, "connection");
}
