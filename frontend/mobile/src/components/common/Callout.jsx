import { StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Panel } from './Panel';
import { Row } from './Row';

const DEFAULT_ICONS = {
  info: 'information',
  neutral: 'information',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

export function Callout({
  message,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  children,
}) {
  const { container, text, strong } = useTheme().tones[tone];
  useAnnouncement(tone === 'error' && message);

  return (
    <Panel
      style={{ backgroundColor: container }}
      role={tone === 'error' ? 'alert' : undefined}
    >
      <Row>
        <Icon source={icon} size={24} color={strong} />
        <Text variant="labelLarge" style={[styles.message, { color: text }]}>
          {message}
        </Text>
      </Row>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
