import {NativeModules} from 'react-native';

interface AndroidSystem {
  /** Starts the service that keeps the socket open, now and after each reboot. */
  startConnection(notificationTitle: string): Promise<void>;
  stopConnection(): void;
  /** Keeps the window out of the recent apps' picture, and of screenshots. */
  hideFromPictures(hidden: boolean): void;
}

/** AndroidSystemModule.kt. No other platform has it. */
export const androidSystem = (): AndroidSystem | undefined =>
  NativeModules.AndroidSystem;
