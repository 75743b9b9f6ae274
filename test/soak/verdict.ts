export function printVerdict(passed: boolean, line: string) {
  console.log(`${passed ? 'ok  ' : 'FAIL'} ${line}`);
  if (!passed) process.exitCode = 1;
}
