import { EventEmitter } from "node:events";

function createInitialState() {
  return {
    isOnline: true,
    /** Receives each request's axios config before it is sent, and may delay or fail it. */
    interceptRequest: null,
    /** The URL that launched the app. */
    initialUrl: null,
    keychain: new Map(),
    /** The user answers "deny" to the system prompt for these permissions. */
    deniedPermissions: new Set(),
    requestedPermissions: new Set(),
    /** Null while there is no GPS fix. */
    position: null,
    /** The result of the next image picker or document picker call. An empty array cancels the picker. */
    pickerAssets: [],
    /** The result that Android holds for an app that it destroyed while the camera was open. */
    pendingPickerAssets: [],
    /** Android has no push token without Firebase. */
    pushToken: null,
    notifications: [],
    lastNotificationResponse: null,
    backgroundTaskOptions: new Map(),
    sharedFiles: [],
  };
}

/** The operating system state behind the mocked native modules. */
export const device = createInitialState();

/** Emits "url", "connection", "appState", "gpsFix" and "notificationResponse". */
export const deviceEvents = new EventEmitter().setMaxListeners(0);

export function resetDevice() {
  Object.assign(device, createInitialState());
}

export function subscribeToDevice(eventName, listener) {
  deviceEvents.on(eventName, listener);
  return { remove: () => deviceEvents.off(eventName, listener) };
}

export async function getPermission(name) {
  if (!device.requestedPermissions.has(name)) return { status: "undetermined", granted: false, canAskAgain: true };
  if (device.deniedPermissions.has(name)) return { status: "denied", granted: false, canAskAgain: false };
  return { status: "granted", granted: true, canAskAgain: true };
}

export function requestPermission(name) {
  device.requestedPermissions.add(name);
  return getPermission(name);
}

export async function assertPermission(name) {
  if (!(await getPermission(name)).granted) throw new Error(`Missing ${name} permission.`);
}
