import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { radius, spacing } from '../../config/theme';

/** A registration in the white on green of India's electric-vehicle plates. */
export function NumberPlate({ registration }) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.plate,
        { backgroundColor: colors.plate, borderColor: colors.onPrimary },
      ]}
    >
      <Text
        variant="titleLarge"
        style={[styles.text, { color: colors.onPrimary }]}
      >
        {registration}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.small,
  },
  text: { letterSpacing: 1 },
});
