import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { radius, spacing } from '../../config/theme';
import { useCachedQuery } from '../../hooks/useServerQuery';
import {
  ISSUE_COUNTS_CACHE_KEY,
  useCountIssuesQuery,
} from '../../services/issues';
import { selectOutboxItems } from '../../store/slices/offline';
import { selectIsSupervisor } from '../../store/slices/session';
import { Caption } from '../common/Caption';
import { IconDisc } from '../common/IconDisc';
import { LinkPanel } from '../common/LinkPanel';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';

function IssuesTile({ scope, icon, openCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <Panel
      onPress={() => navigation.navigate('IssueList', { scope })}
      style={styles.tile}
    >
      <Row spread>
        <IconDisc icon={icon} size={44} />
        <Text variant="headlineLarge" style={{ color: colors.primary }}>
          {openCount}
        </Text>
      </Row>
      <View>
        <Text variant="titleMedium">{t(`issues.scopes.${scope}`)}</Text>
        <Caption>{t('issues.unresolved')}</Caption>
      </View>
    </Panel>
  );
}

export function WorkTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useSelector(selectIsSupervisor);
  const unsentCount = useSelector(selectOutboxItems).filter(
    item => item.kind === 'report',
  ).length;
  const { data: counts } = useCachedQuery(useCountIssuesQuery, undefined, {
    cacheKey: ISSUE_COUNTS_CACHE_KEY,
  });

  return (
    <>
      <View style={styles.row}>
        <IssuesTile
          scope="mine"
          icon="clipboard-account"
          openCount={counts && counts.mine + unsentCount}
        />
        {isSupervisor && (
          <IssuesTile
            scope="zone"
            icon="map-marker-alert"
            openCount={counts && counts.zone + unsentCount}
          />
        )}
      </View>
      {isSupervisor && (
        <LinkPanel
          icon="text-box-search"
          title={t('audit.title')}
          onPress={() => navigation.navigate('AuditLog')}
        >
          <Caption>{t('audit.hint')}</Caption>
        </LinkPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    minHeight: 120,
    justifyContent: 'space-between',
    borderRadius: radius.tile,
  },
});
