/** A code from a newer server has no translation, so its English detail is shown. */
export function translateError(t, { code, params, detail }) {
  return t(`errors.${code}`, {
    replace: params,
    defaultValue: detail ?? t('errors.unexpected'),
  });
}
