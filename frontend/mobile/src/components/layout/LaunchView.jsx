import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { BrandMark } from './BrandMark';

/** Continues the native launch screen while the stored session loads. */
export function LaunchView() {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.primary }]}>
      <BrandMark size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
