import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Caption } from './Caption';
import { Row } from './Row';

export function Fact({ label, value, children }) {
  return (
    <Row wrap spread>
      <Caption variant="bodyMedium">{label}</Caption>
      <Row wrap style={styles.shrink}>
        <Text variant="labelLarge" style={styles.shrink}>
          {value}
        </Text>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
