import { ToastQueue } from '@/utils/toastQueue';

let shown;
let add;

function alertToast(text, rank) {
  const cause = new AbortController();
  add('alarm', text, { rank, ended: cause.signal });
  return () => cause.abort();
}

beforeEach(() => {
  jest.useFakeTimers();
  ({ add } = new ToastQueue((toast) => (shown = toast?.text)));
});
afterEach(() => jest.useRealTimers());

test('a lesser toast waits for its turn, and a more urgent one does not', () => {
  alertToast('Module 2 is missing', 5);
  alertToast('Link lost', 0);
  add('info', 'Saved.');
  alertToast('Could not save', 9);
  const order = [4000, 4000, 2500, 0].map((ms) => {
    const text = shown;
    jest.advanceTimersByTime(ms);
    return text;
  });
  expect(order).toEqual(['Link lost', 'Could not save', 'Saved.', undefined]);
});

test('a toast ends with its cause, whether it shows or waits', () => {
  const endLost = alertToast('Link lost', 0);
  alertToast('Module 2 is missing', 5)();
  expect(shown).toBe('Link lost');
  endLost();
  expect(shown).toBeUndefined();
});
