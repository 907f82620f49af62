import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const retryMs = 1000;
const triesBeforeLost = 5;

const serviceOf = (name: string): string => `hrtaskapproval.${name}`;

/** iOS keeps the keychain shut between a restart and the first unlock. */
function isLocked(error: unknown): boolean {
  return /interaction.*not allowed/i.test(String(error));
}

/** Waits while the keychain is locked. A key that stays unreadable is lost. */
export async function readSecret(name: string): Promise<string | undefined> {
  for (let failures = 0; failures < triesBeforeLost;) {
    try {
      const found = await getGenericPassword({service: serviceOf(name)});
      return found ? found.password : undefined;
    } catch (error) {
      failures += isLocked(error) ? 0 : 1;
      await new Promise<void>(resolve => setTimeout(resolve, retryMs));
    }
  }
  return undefined;
}

export async function writeSecret(name: string, value: string): Promise<void> {
  await setGenericPassword(name, value, {
    service: serviceOf(name),
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

/** Never fails: a key whose data is gone opens nothing. */
export async function removeSecret(name: string): Promise<void> {
  await resetGenericPassword({service: serviceOf(name)}).catch(() => false);
}
