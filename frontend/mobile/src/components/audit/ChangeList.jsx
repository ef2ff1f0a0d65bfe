import { useTranslation } from 'react-i18next';
import { Fact } from '../common/Fact';

export function ChangeList({ changes }) {
  const { t } = useTranslation();
  return changes.map(({ label, before, after }) => (
    <Fact
      key={label}
      label={label}
      value={
        before === undefined ? after : t('audit.changed', { before, after })
      }
    />
  ));
}
