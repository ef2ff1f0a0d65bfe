import { StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { Panel } from './Panel';
import { Fill, Row } from './Row';

/** Looks like a form field, shows the chosen value, and opens a picker. */
export function SelectBox({ label, text, icon, hasError, onPress }) {
  const { colors } = useTheme();
  const borderColor = hasError ? colors.error : colors.outline;

  return (
    <Panel
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={[styles.box, { backgroundColor: colors.background, borderColor }]}
    >
      <Row>
        <Fill>
          <Text variant="bodyLarge">{text}</Text>
        </Fill>
        <Icon source={icon} size={24} color={colors.primary} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 56, justifyContent: 'center', borderWidth: 1 },
});
