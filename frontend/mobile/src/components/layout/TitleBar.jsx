import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { spacing } from '../../config/theme';
import { IconAction } from '../common/IconAction';

/** `title` is text or an element. `action` is an optional `{ icon, label, onPress }`. */
export function TitleBar({ title, action }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <IconAction
        icon="arrow-left"
        label={t('common.back')}
        color={colors.onPrimary}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            variant="titleLarge"
            role="heading"
            style={{ color: colors.onPrimary }}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {action ? <IconAction {...action} color={colors.onPrimary} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  title: { flex: 1, alignItems: 'flex-start', paddingHorizontal: spacing.xs },
});
