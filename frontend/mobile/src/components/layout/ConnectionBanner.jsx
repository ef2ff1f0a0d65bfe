import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/slices/connectivity';
import { selectOutboxItems } from '../../store/slices/offline';
import { Panel } from '../common/Panel';
import { Row } from '../common/Row';

/** Says that the phone is offline, and how many items wait or were refused. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useSelector(selectIsOnline);
  const items = useSelector(selectOutboxItems);

  const refusedCount = items.filter(item => item.refusal).length;
  const waitingCount = items.length - refusedCount;
  const messages = [
    !isOnline && t('outbox.offline'),
    waitingCount > 0 && t('outbox.waitingCount', { count: waitingCount }),
    refusedCount > 0 && t('outbox.refusedCount', { count: refusedCount }),
  ].filter(Boolean);
  if (messages.length === 0) return null;

  const { container, text } = tones[refusedCount > 0 ? 'error' : 'warning'];
  const isLink = items.length > 0 && route.name !== 'Outbox';

  return (
    <Panel
      aria-live="polite"
      onPress={isLink ? () => navigation.navigate('Outbox') : undefined}
      style={[
        styles.banner,
        !isLink && styles.compact,
        { backgroundColor: container },
      ]}
    >
      <Row>
        <Icon
          source={isOnline ? 'cloud-upload-outline' : 'wifi-off'}
          size={20}
          color={text}
        />
        <Text variant="labelLarge" style={[styles.message, { color: text }]}>
          {messages.join(' · ')}
        </Text>
        {isLink && <Icon source="chevron-right" size={22} color={text} />}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', borderRadius: 0 },
  compact: { minHeight: 0, paddingVertical: 6 },
  message: { flex: 1 },
});
