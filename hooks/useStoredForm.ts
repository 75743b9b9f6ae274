import { useLayoutEffect, useRef } from 'react';
import { type Resolver, useForm, useWatch } from 'react-hook-form';

import { type FormFields, readForm, storedTexts, type Texts } from '@/domain/formFields';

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
  const form = useForm<Texts>({
    defaultValues: storedTexts(fields),
    resolver: resolverFor(fields),
    mode: 'onTouched',
  });
  const texts = useWatch({ control: form.control }) as Texts;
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
