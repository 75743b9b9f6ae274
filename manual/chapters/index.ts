import type { Chapter } from '../markup';
import { alerts } from './alerts';
import { backup } from './backup';
import { barsAndModules } from './barsAndModules';
import { daysWork } from './daysWork';
import { firstSetup } from './firstSetup';
import { heights } from './heights';
import { modes } from './modes';
import { offTheScreen } from './offTheScreen';
import { operatingTimes } from './operatingTimes';
import { privacy } from './privacy';
import { responsiveness } from './responsiveness';
import { rowsAndPasses } from './rowsAndPasses';
import { safety } from './safety';
import { troubleshooting } from './troubleshooting';

/** The driver's chapters come before the technician's. */
export const CHAPTERS: Chapter[] = [
  safety,
  firstSetup,
  daysWork,
  modes,
  heights,
  rowsAndPasses,
  offTheScreen,
  alerts,
  troubleshooting,
  backup,
  barsAndModules,
  operatingTimes,
  responsiveness,
  privacy,
];
