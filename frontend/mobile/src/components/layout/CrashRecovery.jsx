import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';

export function CrashRecovery({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle="dark-content" />
      <EmptyState
        icon="restart-alert"
        title={t('crash.title')}
        hint={t('crash.hint')}
      >
        <ActionButton
          icon="restart"
          label={t('crash.restart')}
          onPress={resetErrorBoundary}
        />
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
