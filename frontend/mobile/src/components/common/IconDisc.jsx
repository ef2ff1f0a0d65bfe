import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

export function IconDisc({ icon, tone, size = 40 }) {
  const { colors, tones } = useTheme();
  const { container = colors.primaryTint, strong = colors.primary } =
    tones[tone] ?? {};

  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: container,
        },
      ]}
    >
      <Icon source={icon} size={Math.round(size * 0.56)} color={strong} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
