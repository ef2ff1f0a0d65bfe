import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { radius, spacing } from '../../config/theme';

export function Tag({ label, icon, tone = 'info' }) {
  const { container, text, strong } = useTheme().tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor: container }]}>
      <Icon source={icon} size={15} color={strong} />
      <Text variant="labelMedium" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.small,
  },
  label: { flexShrink: 1 },
});
