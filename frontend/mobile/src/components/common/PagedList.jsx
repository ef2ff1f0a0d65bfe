import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useTask } from '../../hooks/useTask';
import { ActionButton } from './ActionButton';
import { QueryPlaceholder } from './QueryPlaceholder';
import { SavedDataNote } from './SavedDataNote';

/** Shows a `usePagedQuery` result, with pull to refresh and loading at the end. */
export function PagedList({
  query,
  header,
  emptyState,
  renderItem,
  getKey = item => item.id,
}) {
  const { t } = useTranslation();
  const refresh = useTask();

  return (
    <FlatList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, query.data[index - 1])}
      ListHeaderComponent={
        <View style={styles.header}>
          <SavedDataNote query={query} />
          {header}
        </View>
      }
      ListEmptyComponent={
        query.data ? emptyState : <QueryPlaceholder query={query} />
      }
      ListFooterComponent={
        query.hasMore ? (
          <ActionButton
            variant="text"
            label={t('common.loadMore')}
            isBusy={query.isFetching}
            onPress={query.loadMore}
          />
        ) : null
      }
      refreshing={refresh.isRunning}
      onRefresh={() => refresh.runTask(query.refetch)}
      onEndReached={query.loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.xs },
});
