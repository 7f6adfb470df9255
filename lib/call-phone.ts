import { Linking } from 'react-native';

/** Opens the dialer. Resolves to false on a device that has none, such as a tablet. */
export async function callPhone(phone: string): Promise<boolean> {
  try {
    await Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`);
    return true;
  } catch {
    return false;
  }
}
