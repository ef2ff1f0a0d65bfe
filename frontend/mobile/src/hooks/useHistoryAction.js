import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsSupervisor } from '../store/slices/session';

/** Returns the button that opens the audit log of a 'vehicle', 'battery' or 'keyfob', or null for an agent. */
export function useHistoryAction(type, id, label = id) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useSelector(selectIsSupervisor);
  if (!isSupervisor || !id) return null;

  return {
    icon: 'history',
    label: t('audit.historyOf', { label }),
    onPress: () =>
      navigation.push('AuditLog', { subject: { type, id, label } }),
  };
}
