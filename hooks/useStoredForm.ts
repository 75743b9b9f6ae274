import { useLayoutEffect, useRef, useState } from 'react';
import { createFormControl, type Resolver } from 'react-hook-form';
import { shallowEqual } from 'react-redux';

import { type FormFields, readForm, storedTexts, type Texts } from '@/domain/formFields';

import { useStableCallback } from './useStableCallback';

const resolverFor =
  (fields: FormFields): Resolver<Texts> =>
  (texts) => {
    const problems = Object.entries(readForm(fields, texts).problems);
    if (problems.length === 0) return { values: texts, errors: {} };
    const errors = problems.map(([name, message]) => [name, { type: 'validate', message }]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };

/** A form whose untouched fields follow what is stored. A field that the user changed never does. */
export function useStoredForm(fields: FormFields) {
  const [texts, setTexts] = useState(() => storedTexts(fields));
  const resolver = useStableCallback(resolverFor(fields));
  // `useForm` would render the whole screen a second time before its first paint.
  const [form] = useState(() =>
    createFormControl<Texts>({ defaultValues: texts, resolver, mode: 'onTouched' }),
  );
  useLayoutEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const latest = { ...values };
          setTexts((shown) => (shallowEqual(shown, latest) ? shown : latest));
        },
      }),
    [form],
  );
  /** The text of each field that agreed with storage at the last render. */
  const agreed = useRef<Partial<Texts>>({});

  useLayoutEffect(() => {
    for (const [name, field] of Object.entries(fields)) {
      let text = form.getValues(name);
      if (text === agreed.current[name] && field.differs(text)) {
        text = field.storedText;
        form.setValue(name, text);
      }
      agreed.current[name] = field.differs(text) ? undefined : text;
    }
  });

  return {
    form,
    texts,
    /** Protects these fields' text from the next change of what is stored. */
    keepTyped: (names: string[]) => names.forEach((name) => delete agreed.current[name]),
  };
}
