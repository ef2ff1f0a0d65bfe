import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/slices/connectivity';
import { ActionButton } from '../common/ActionButton';
import { Row } from '../common/Row';
import { Tag } from '../common/Tag';

/** One button for each status that the issue can move to. The first is the usual one. */
export function IssueSteps({ statuses, isBusy, onSelect }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);

  return (
    <>
      {!isOnline && (
        <Tag
          tone="warning"
          icon="wifi-off"
          label={t('common.needsConnection')}
        />
      )}
      <Row wrap>
        {statuses.map((status, index) => (
          <ActionButton
            key={status}
            variant={index === 0 ? 'filled' : 'tonal'}
            label={t(`issues.steps.${status}`)}
            disabled={!isOnline}
            isBusy={isBusy}
            onPress={() => onSelect(status)}
            style={styles.button}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
