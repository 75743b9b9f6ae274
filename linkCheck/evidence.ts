import type { Notice } from '@/alerts/catalogue';
import type { BarConfig } from '@/domain/schemas';
import type { FoundDevice } from '@/link/barLink';
import type { ConnectFailure, LinkStatus, SettingsReport } from '@/link/events';

import type { Recording } from './recorder';

/** All that Link check knows: what the store holds, and what the recorder has seen. */
export type Evidence = {
  /** The bar and device of the latest connect. */
  config: BarConfig | undefined;
  device: Pick<FoundDevice, 'id' | 'name'> | null;
  status: LinkStatus;
  /** Why the radio cannot be used, or why the latest scan or connect failed. */
  failure: ConnectFailure | null;
  /** A scan has just ended and found nothing. */
  nothingFound: boolean;
  settings: SettingsReport;
  /** The addresses that report present, or did so last. */
  heard: number[];
  notices: Notice[];
  recording: Recording;
};
