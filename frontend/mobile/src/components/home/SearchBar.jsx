import { MAX_SEARCH_LENGTH } from '@badlo/domain/schemas/roadside';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, spacing } from '../../config/theme';
import { IconAction } from '../common/IconAction';
import { IDENTIFIER_INPUT_PROPS } from '../common/TextField';

export function SearchBar({ value, onChangeText, onSubmit }) {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.background, borderColor: colors.outline },
      ]}
    >
      <TextInput
        {...IDENTIFIER_INPUT_PROPS}
        role="searchbox"
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.onSurfaceVariant}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit(value)}
        style={[styles.input, fonts.bodyLarge, { color: colors.onSurface }]}
      />
      {value ? (
        <IconAction
          icon="close"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      ) : null}
      <IconAction
        icon="magnify"
        label={t('search.submit')}
        onPress={() => onSubmit(value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.action,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingLeft: spacing.lg,
    borderRadius: radius.action,
  },
});
