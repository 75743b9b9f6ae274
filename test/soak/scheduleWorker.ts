import { checkSchedules } from '../invariants/schedules';

const [seed, schedules] = process.argv.slice(2).map(Number);

void checkSchedules(seed!, schedules!).then((reached) => console.log(JSON.stringify(reached)));
