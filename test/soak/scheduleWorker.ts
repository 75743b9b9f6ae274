import { checkSchedules } from '../invariants/check';
import { serveJobs } from '../support/inWorkers';

serveJobs(({ seed, count }: { seed: number; count: number }) => checkSchedules(seed, count));
