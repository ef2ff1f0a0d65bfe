import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { spacing } from '../../config/theme';
import { Caption } from './Caption';
import { IconDisc } from './IconDisc';
import { Fill } from './Row';

/** Tinted circles joined by a line. `items` are `{ key, icon, tone, title, caption, content }`. */
export function Timeline({ items }) {
  const { colors } = useTheme();

  return (
    <View role="list">
      {items.map((item, index) => (
        <View key={item.key} role="listitem" style={styles.item}>
          <View style={styles.rail}>
            <IconDisc icon={item.icon} tone={item.tone} size={32} />
            {index < items.length - 1 && (
              <View
                style={[
                  styles.line,
                  { backgroundColor: colors.outlineVariant },
                ]}
              />
            )}
          </View>
          <Fill style={styles.body}>
            <Text variant="titleSmall">{item.title}</Text>
            {item.caption ? <Caption>{item.caption}</Caption> : null}
            {item.content}
          </Fill>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  body: { paddingTop: 6, paddingBottom: spacing.lg },
});
