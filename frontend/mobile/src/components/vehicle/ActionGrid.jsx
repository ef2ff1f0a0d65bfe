import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { PRESSED_STYLE, radius, spacing } from '../../config/theme';
import { useVehicleActions } from '../../hooks/useVehicleActions';
import { Caption } from '../common/Caption';

const ACTION_NAMES = [
  'unlock',
  'exchange',
  'report',
  'issue',
  'remove',
  'provision',
  'redeploy',
  'changeStatus',
];
// Fits the longest word of any label at the default text size.
const MIN_TILE_WIDTH = 108;

function ActionTile({ action, width }) {
  const { colors } = useTheme();
  const isBlocked = Boolean(action.blocker);

  return (
    <Pressable
      role="button"
      disabled={isBlocked}
      onPress={() => action.open()}
      style={({ pressed }) => [
        styles.tile,
        { width },
        pressed && PRESSED_STYLE,
      ]}
    >
      <View
        style={[
          styles.iconBox,
          {
            backgroundColor: isBlocked ? colors.surfaceVariant : colors.primary,
          },
        ]}
      >
        <Icon
          source={action.icon}
          size={28}
          color={isBlocked ? colors.outline : colors.onPrimary}
        />
      </View>
      <Text
        variant="labelMedium"
        style={[
          styles.centered,
          isBlocked && { color: colors.onSurfaceVariant },
        ]}
      >
        {action.label}
      </Text>
      {isBlocked && <Caption style={styles.centered}>{action.blocker}</Caption>}
    </Pressable>
  );
}

export function ActionGrid({ vehicle }) {
  const getAction = useVehicleActions(vehicle);
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(
    (width - 2 * spacing.lg) / (MIN_TILE_WIDTH * fontScale),
  );
  const columnCount = Math.max(1, Math.min(3, fittingCount));

  return (
    <View style={styles.grid}>
      {ACTION_NAMES.map(name => (
        <ActionTile
          key={name}
          action={getAction(name)}
          width={`${Math.floor(1000 / columnCount) / 10}%`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  tile: { alignItems: 'center', paddingHorizontal: 6 },
  iconBox: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 6,
    borderRadius: radius.action,
  },
  centered: { textAlign: 'center' },
});
