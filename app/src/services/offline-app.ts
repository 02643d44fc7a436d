/** A phone has the app's code installed, and gets new releases from its store. */
export function keepAppOffline(_onNewRelease: (reload: () => void) => void): void {}
