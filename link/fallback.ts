import { putBack } from '@/domain/putBack';
import type { BarConfig } from '@/domain/schemas';
import { type Setting, settingsOf } from '@/domain/settings';

import { withPartners } from './forkPair';
import type { SettingBook } from './settingBook';

/**
 * What a failed edit of this key can go back to. A fork height needs its partner's too. One that
 * would not bring its value back belongs to a module that has left that address.
 */
export function fallbackOf(book: SettingBook, config: BarConfig, key: string): Setting | undefined {
  const keys = withPartners([key]);
  const fallbacks = keys.flatMap((each) => book.get(each)?.fallback ?? []);
  if (fallbacks.length < keys.length) return;
  const restored = settingsOf(putBack(fallbacks)(config)).get(key);
  return fallbacks.find((each) => each.key === key && each.value === restored?.value);
}
