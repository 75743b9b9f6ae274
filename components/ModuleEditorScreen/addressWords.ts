import { listOf } from '@/utils/words';

/** "1–4, 7 and 9": runs of three or more are shortened. */
export function runsOf(numbers: readonly number[]): string {
  const runs: number[][] = [];
  for (const number of numbers) {
    const run = runs.at(-1);
    if (run?.at(-1) === number - 1) run.push(number);
    else runs.push([number]);
  }
  return listOf(
    runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.map(String))),
  );
}

export const addressesInWords = (addresses: readonly number[]): string =>
  `${addresses.length > 1 ? 'addresses' : 'address'} ${runsOf(addresses)}`;
