import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectDrafts } from '../../store/slices/offline';
import { Caption } from '../common/Caption';
import { LinkPanel } from '../common/LinkPanel';

export function UnfinishedReports() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportDrafts = Object.values(useSelector(selectDrafts)).filter(
    draft => draft.vehicle,
  );

  return reportDrafts.map(({ id, vehicle }) => (
    <LinkPanel
      key={id}
      icon="file-document-edit"
      tone="warning"
      title={t('report.unfinished')}
      onPress={() => navigation.navigate('ReportIssue', { vehicle })}
    >
      <Caption>{vehicle.registration}</Caption>
    </LinkPanel>
  ));
}
