import type { World } from '../world';
import { AlertJudge } from './alerts';
import { GestureJudge } from './gestures';
import { PresenceJudge } from './presence';
import { Reach } from './reach';
import { RowJudge } from './rows';
import { ScreenJudge } from './screen';
import { SoundJudge } from './sound';
import { StartJudge } from './start';
import { Unseen } from './unseen';
import { WireJudge } from './wire';

/** They are told in this order, so the others can ask `unseen`. */
export const appointJudges = (world: World) => ({
  reach: new Reach(world),
  unseen: new Unseen(world),
  gestures: new GestureJudge(world),
  wire: new WireJudge(world),
  rows: new RowJudge(world),
  screen: new ScreenJudge(world),
  presence: new PresenceJudge(world),
  start: new StartJudge(world),
  sound: new SoundJudge(world),
  alerts: new AlertJudge(world),
});

export type Judges = ReturnType<typeof appointJudges>;
