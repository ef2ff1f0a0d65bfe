import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, spacing } from '../../config/theme';

export function NavyHeader({ children }) {
  const { colors } = useTheme();
  const circleColor = { backgroundColor: colors.onPrimaryFaint };

  return (
    <View style={[styles.header, { backgroundColor: colors.primary }]}>
      <View style={[styles.circle, styles.largeCircle, circleColor]} />
      <View style={[styles.circle, styles.smallCircle, circleColor]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', borderRadius: 110 },
  largeCircle: { top: spacing.xs, right: -80, width: 220, height: 220 },
  smallCircle: { bottom: -70, left: -30, width: 120, height: 120 },
});
