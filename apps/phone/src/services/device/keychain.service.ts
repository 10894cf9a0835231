import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'caravan-load.session';

/** One secret, kept by the operating system and left out of backups. */
export const keychain = {
  async read(): Promise<string | null> {
    const saved = await getGenericPassword({ service });
    return saved ? saved.password : null;
  },
  async write(secret: string): Promise<void> {
    await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear(): Promise<void> {
    await resetGenericPassword({ service });
  },
};
