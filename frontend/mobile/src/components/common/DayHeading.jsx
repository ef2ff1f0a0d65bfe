import { toIndianDay } from '@badlo/domain/days';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';

/** Heads a list item that is the first of its Indian day. */
export function DayHeading({ time, previousTime }) {
  const { formatDay } = useFormatters();
  const day = toIndianDay(time);
  if (previousTime && toIndianDay(previousTime) === day) return null;
  return (
    <Text variant="titleMedium" role="heading" style={styles.heading}>
      {formatDay(day)}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.sm } });
