// Hermes has no Intl.PluralRules, without which i18next applies English rules to Hindi.
import 'intl-pluralrules';
import 'dayjs/locale/hi';
import { ERROR_CATALOGUE } from '@badlo/domain/errors';
import { createInstance } from 'i18next';
import english from './en.json';
import hindi from './hi.json';

const LANGUAGE_RECORD_KEY = 'language';

const serverErrors = Object.fromEntries(
  Object.entries(ERROR_CATALOGUE).map(([code, { detail }]) => [code, detail]),
);

export const TRANSLATIONS = {
  en: { ...english, errors: { ...serverErrors, ...english.errors } },
  hi: hindi,
};

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    initAsync: false,
    resources: {
      en: { translation: TRANSLATIONS.en },
      hi: { translation: TRANSLATIONS.hi },
    },
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** Applies the language that was last chosen on this phone, and stores later choices. */
export async function persistLanguage(i18n, records) {
  const [record] = await records.listRecords(LANGUAGE_RECORD_KEY);
  if (record) await i18n.changeLanguage(record.language);
  i18n.on('languageChanged', language =>
    records.tryWriteRecord(LANGUAGE_RECORD_KEY, { language }),
  );
}
