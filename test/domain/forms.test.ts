import { changedNames, readForm, storedTexts } from '@/domain/formFields';
import { barFields, timingFields } from '@/domain/forms';

import { barWith } from '../support/sampleConfigs';

function readBar(storedName, typed) {
  const fields = barFields(barWith([1], 'north', storedName).bar, ['South']);
  return readForm(fields, { ...storedTexts(fields), ...typed });
}

test.each([
  ['South', 'Another bar is already named South'],
  [' so\u200eUTH ', 'Another bar is already named South'],
  ['\u200e', 'Give the bar a name'],
  ['\u3164 \u2060', 'Give the bar a name'],
])('the typed name %j is refused with the reason', (name, reason) => {
  expect(readBar('North', { name }).problems).toEqual({ name: reason });
});

test.each(['', ' ', '\u200e'])('a new bar cannot be saved with the name %j', (name) => {
  expect(readBar('', { name }).problems).toEqual({ name: 'Give the bar a name' });
});

test.each(['South', '\u200e'])('a bar stored as %j can be changed without a new name', (name) => {
  expect(readBar(name, { moduleCount: '4' })).toMatchObject({
    values: { name, moduleCount: 4 },
    problems: expect.not.objectContaining({ name: expect.anything() }),
  });
});

test('another spelling of the stored number is no change', () => {
  const fields = timingFields(barWith([1]).timings);
  const typed = { ...storedTexts(fields), foldStepMs: '2,000 ms', tearPulseMs: '151' };
  expect(changedNames(fields, typed)).toEqual(['tearPulseMs']);
});
