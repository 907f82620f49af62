const triggerType = 2;

/**
 * Stands in for the native half of react-native-notify-kit on Android. Its
 * JavaScript half, which validates every call, is the real one.
 */
export function androidTray() {
  const shown = new Map();
  const headlessTasks = new Map();
  const scheduled = new Map();
  // AndroidSystemModule.kt. Its service shows a standing notification.
  const system = {
    startConnection: async title => void shown.set('connection', {title}),
    stopConnection: () => void shown.delete('connection'),
    hideFromPictures: jest.fn(),
  };
  const tray = {
    shown,
    /** Reminders that wait for their time. */
    scheduled,
    system,
    launchedBy: null,
    /** As the system does with a press or a reply while no screen is open. */
    deliver: event =>
      headlessTasks.get('app.notifee.notification-event')()(event),
    /** As ConnectionService.kt does once a minute. */
    checkConnection: () => headlessTasks.get('CheckConnection')()(),

    /** Call it at each launch, before anything imports the library. */
    install(appState: 'active' | 'background') {
      const {
        AppRegistry,
        AppState,
        NativeModules,
        Platform,
        TurboModuleRegistry,
      } = require('react-native');
      NativeModules.AndroidSystem = system;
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
    cancelAllNotifications: async () =>
      [shown, scheduled].forEach(all => all.clear()),
    async cancelAllNotificationsWithIds(ids, type) {
      ids.forEach(id => (type === triggerType ? scheduled : shown).delete(id));
    },
    displayNotification: jest.fn(
      async notification => void shown.set(notification.id, notification),
    ),
    getTriggerNotificationIds: async () => [...scheduled.keys()],
    createTriggerNotification: async (notification, trigger) =>
      void scheduled.set(notification.id, {notification, trigger}),
  };
  return Object.assign(tray, {native});
}
