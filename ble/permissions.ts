import type { Permission } from 'react-native';

import { isAndroid, type Phone } from './phone';

const ANDROID_12 = 31;

/** None on iOS, which asks when the manager is built and reports a refusal as a radio state. */
function needed(phone: Phone): Permission[] {
  if (!isAndroid(phone)) return [];
  return Number(phone.platform.Version) >= ANDROID_12
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasPermissions(phone: Phone): Promise<boolean> {
  const granted = await Promise.all(needed(phone).map((name) => phone.permissions.check(name)));
  return granted.every(Boolean);
}

export async function askForPermissions(phone: Phone): Promise<void> {
  if (!(await hasPermissions(phone))) await phone.permissions.requestMultiple(needed(phone));
}
