import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { spacing } from '../../config/theme';
import { Caption } from './Caption';
import { FieldLabel } from './FieldLabel';
import { Panel } from './Panel';
import { Fill, Row } from './Row';

/** Radio buttons as cards. `options` are `{ value, label, hint, accessory }`. */
export function OptionList({ label, options, value, onChange }) {
  const { colors } = useTheme();
  const selectedStyle = { borderColor: colors.primary };
  const unselectedStyle = {
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  };

  return (
    <View>
      <FieldLabel label={label} />
      <View role="radiogroup" aria-label={label} style={styles.list}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Panel
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                isSelected ? selectedStyle : unselectedStyle,
              ]}
            >
              <Row>
                <Icon
                  source={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  size={24}
                  color={colors.primary}
                />
                <Fill>
                  <Text variant="titleMedium">{option.label}</Text>
                  {option.hint ? <Caption>{option.hint}</Caption> : null}
                </Fill>
                {option.accessory}
              </Row>
            </Panel>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  option: { borderWidth: 2, paddingHorizontal: spacing.md },
});
