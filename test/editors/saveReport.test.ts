import { NO_FAULTS } from '@/dev/bar/faults';
import {
  changeAssignments,
  changeProfiles,
  changeTimings,
  setAllInitialHeights,
} from '@/domain/edits';
import { changedNames, readForm, storedTexts } from '@/domain/formFields';
import {
  assignmentFields,
  heightField,
  moduleFields,
  profileFields,
  profilesFrom,
  timingFields,
} from '@/domain/forms';
import { settingsOf } from '@/domain/settings';
import { reportSave } from '@/hooks/saveReport';
import { saveModule } from '@/redux/barThunks';
import { resend } from '@/redux/controlThunks';
import { saveEdit } from '@/redux/saveThunks';

import { connectedRig } from '../support/rig';

const EDITORS = {
  times: {
    fieldsOf: ({ timings }) => timingFields(timings),
    save: (values) => saveEdit('north', changeTimings(values)),
  },
  profiles: {
    fieldsOf: ({ profiles, bar }) => profileFields(profiles, bar.responsiveness),
    save: (values) => saveEdit('north', changeProfiles(profilesFrom(values))),
  },
  functions: {
    fieldsOf: assignmentFields,
    save: (values) => saveEdit('north', changeAssignments(values)),
  },
  module: {
    fieldsOf: (config) => moduleFields(config, config.modules[1]),
    save: (values) => saveModule('north', 'north-m2', values),
  },
  copy: {
    fieldsOf: ({ bar, modules }) => ({ tire: heightField(bar, modules[0], 'tire') }),
    save: ({ tire }) => saveEdit('north', setAllInitialHeights('tire', tire)),
    titleFor: (failed) => `${failed} failed`,
  },
};

const refusing = (onlyCommands) => ({ nakReason: 'too long', onlyCommands });

/** Saves as an editor does. Returns a function that tells what the editor would show by then. */
async function saveIn(rig, editor, typed) {
  const { fieldsOf, save, titleFor } = EDITORS[editor];
  const fields = fieldsOf(rig.shown());
  const texts = { ...storedTexts(fields), ...typed };
  const result = await rig.act(save(readForm(fields, texts).values), 20_000);
  return (typedSince = {}) => {
    const now = {
      fields: fieldsOf(rig.shown()),
      texts: { ...texts, ...typedSince },
      pendingKeys: [...settingsOf(rig.shown()).keys()].filter(rig.isPending),
    };
    const attempt = { fields, texts, result, typedMeanwhile: [], titleFor };
    const { summary, failures } = reportSave(attempt, now);
    const said = summary && `${summary.title}. ${summary.text}`;
    return { said, failures, unsaved: changedNames(now.fields, now.texts) };
  };
}

test.each([
  [
    'times',
    'TM;T',
    { forkCloseMs: '901', tearPulseMs: '902', foldStepMs: '905' },
    'tearPulseMs',
    'Saved 2 of 3 changes. Not saved: Tear pulse time.',
    '150 ms',
  ],
  [
    'profiles',
    'RS;A',
    { normal_ascentPct: '70', fast_ascentPct: '100' },
    'normal_ascentPct',
    'Saved 1 of 2 changes. Not saved: Normal ascent speed.',
    '60 %',
  ],
  [
    'functions',
    'FN;U',
    { fold: 'north-m2', unfold: 'north-m3' },
    'unfold',
    'Saved 1 of 2 changes. Not saved: Unfold.',
    'Module 1',
  ],
  [
    'module',
    'H0',
    { label: 'Left', initialHeightTireMm: '420', initialHeightKnifeMm: '100' },
    'initialHeightTireMm',
    'Saved 2 of 3 changes. Not saved: Tire height.',
    '300 mm',
  ],
])(
  '%s: a refused %s is the one thing left unsaved',
  async (editor, key, typed, name, said, old) => {
    const rig = await connectedRig();
    rig.bar.setFaults(refusing(key));
    const shown = await saveIn(rig, editor, typed);
    expect(shown()).toEqual({
      said,
      failures: { [name]: `Not saved: the bar refused it (too long). The saved value is ${old}.` },
      unsaved: [name],
    });
    const { fieldsOf } = EDITORS[editor];
    expect(storedTexts(fieldsOf(await rig.stored()))).toEqual(storedTexts(fieldsOf(rig.shown())));
    expect(shown({ [name]: 'something else' })).toMatchObject({ said: null });
  },
);

test('silence is not called a refusal', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ ignoreCommands: true });
  expect((await saveIn(rig, 'times', { foldStepMs: '900' }))()).toMatchObject({
    said: 'Nothing was saved. Not saved: Fold step time.',
    failures: { foldStepMs: 'Not saved: the bar did not respond. The saved value is 2,000 ms.' },
  });
  expect(rig.feedback.toasts.join()).not.toContain('Saved');
});

test('Copy to all names the module that failed, and blames no other', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults(refusing('H0;23'));
  expect((await saveIn(rig, 'copy', { tire: '420' }))()).toEqual({
    said: '1 failed. Not saved: Module 3 height.',
    failures: {},
    unsaved: [],
  });
});

test('a value that is stored but not on the bar is marked until Resend gets it there', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults(refusing('H0;9'));
  const shown = await saveIn(rig, 'module', { address: '9' });
  expect(shown()).toEqual({
    said: 'Saved on this phone. Not on the bar yet: Tire height.',
    failures: { initialHeightTireMm: 'Saved on this phone, but the bar refused it (too long).' },
    unsaved: [],
  });
  rig.bar.setFaults(NO_FAULTS);
  await rig.act(resend());
  expect(shown()).toEqual({ said: null, failures: {}, unsaved: [] });
});

test('a full phone saves nothing, and every change stays unsaved', async () => {
  const rig = await connectedRig();
  rig.storage.failWrites();
  expect((await saveIn(rig, 'times', { forkCloseMs: '1', foldStepMs: '5' }))()).toMatchObject({
    said: expect.stringMatching(/^Nothing was saved\. The phone’s storage/),
    unsaved: ['forkCloseMs', 'foldStepMs'],
  });
});
