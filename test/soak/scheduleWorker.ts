import { checkSchedules } from '../invariants/check';

const [seed, schedules] = process.argv.slice(2).map(Number);

void checkSchedules(seed!, schedules!).then((findings) => console.log(JSON.stringify(findings)));
