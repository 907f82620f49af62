/**
 * Stands in for the native half of react-native-notify-kit on Android. Its
 * JavaScript half, which validates every call, is the real one.
 */
export function androidTray() {
  const shown = new Map();
  const headlessTasks = new Map();
  const tray = {
    shown,
    launchedBy: null,
    /** As the system does with a press or a reply while no screen is open. */
    deliver: event =>
      headlessTasks.get('app.notifee.notification-event')()(event),

    /** Call it at each launch, before anything imports the library. */
    install(appState: 'active' | 'background') {
      const {
        AppRegistry,
        AppState,
        Platform,
        TurboModuleRegistry,
      } = require('react-native');
      Platform.OS = 'android';
      AppState.currentState = appState;
      AppRegistry.registerHeadlessTask = (key, task) =>
        headlessTasks.set(key, task);
      jest
        .spyOn(TurboModuleRegistry, 'getEnforcing')
        .mockReturnValueOnce(native);
      // The library finds its native half on first use.
      return require('react-native-notify-kit').default.native;
    },
  };
  const native = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ANDROID_API_LEVEL: 36}),
    createChannel: async () => undefined,
    requestPermission: async () => ({authorizationStatus: 1}),
    getNotificationSettings: async () => ({authorizationStatus: 1}),
    getInitialNotification: async () => tray.launchedBy,
    cancelDisplayedNotifications: async () => shown.clear(),
    stopForegroundService: async () => shown.delete('connection'),
    async displayNotification(notification) {
      shown.set(notification.id, notification);
      if (notification.android.asForegroundService) {
        headlessTasks.get('app.notifee.foreground-service-headless-task')()({
          notification,
        });
      }
    },
  };
  return Object.assign(tray, {native});
}
