import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import { useFocusedFieldScroll } from '../../hooks/useFocusedFieldScroll';
import { useTask } from '../../hooks/useTask';
import { ConnectionBanner } from './ConnectionBanner';
import { NavyHeader } from './NavyHeader';
import { TitleBar } from './TitleBar';

function ScrollingContent({ hero, onRefresh, children }) {
  const scrollProps = useFocusedFieldScroll();
  const refresh = useTask();
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={() => refresh.runTask(onRefresh)}
    />
  );

  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.scrollContent}
    >
      {hero ? <NavyHeader>{hero}</NavyHeader> : null}
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}

/**
 * The frame of every screen. `hero` continues the navy header and scrolls away;
 * `footer` stays above the keyboard. With `isList`, the children do the scrolling.
 */
export function ScreenLayout({
  title,
  titleAction,
  hero,
  footer,
  isList = false,
  onRefresh,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <View style={{ paddingTop: insets.top, backgroundColor: colors.primary }}>
        <ConnectionBanner />
        {title ? <TitleBar title={title} action={titleAction} /> : null}
      </View>
      <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
        {isList ? (
          children
        ) : (
          <ScrollingContent hero={hero} onRefresh={onRefresh}>
            {children}
          </ScrollingContent>
        )}
        {footer ? (
          <View
            style={[styles.footer, { borderTopColor: colors.outlineVariant }]}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
