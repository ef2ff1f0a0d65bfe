import { EVENT_ERRORS } from '../../../../domain/src/errors/events';
import { TRANSLATIONS } from '../../src/locales/createI18n';

/** Maps each translation key to the sorted names of its parameters. */
function listParameters(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, (value.match(/{{\w+}}/g) ?? []).sort()]]
      : listParameters(value, `${prefix}${name}.`),
  );
}

test('Hindi has every text that a person can see in English, with the same parameters', () => {
  // Only other systems receive the errors about events.
  const english = listParameters(TRANSLATIONS.en).filter(
    ([key]) => !(key.replace('errors.', '') in EVENT_ERRORS),
  );
  expect(Object.fromEntries(listParameters(TRANSLATIONS.hi))).toEqual(
    Object.fromEntries(english),
  );
});
