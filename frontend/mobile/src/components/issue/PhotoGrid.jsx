import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { PRESSED_STYLE, radius, spacing } from '../../config/theme';
import { IconAction } from '../common/IconAction';
import { IssuePhoto } from './IssuePhoto';

/** Thumbnails that open full size. With `onRemove`, each has a remove button below it. */
export function PhotoGrid({ localIds = [], paths = [], onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const photos = [
    ...localIds.map(localId => ({ localId })),
    ...paths.map(path => ({ path })),
  ];
  if (photos.length === 0) return null;

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const label = t('photos.numbered', { number: index + 1 });
        return (
          <View key={photo.localId ?? photo.path} style={styles.cell}>
            <Pressable
              role="button"
              aria-label={label}
              onPress={() =>
                navigation.navigate('PhotoViewer', { photo, label })
              }
              style={({ pressed }) => [
                styles.thumbnail,
                pressed && PRESSED_STYLE,
              ]}
            >
              <IssuePhoto
                photo={photo}
                label={label}
                resizeMode="cover"
                style={StyleSheet.absoluteFill}
              />
            </Pressable>
            {onRemove ? (
              <IconAction
                icon="trash-can-outline"
                label={t('photos.remove', { number: index + 1 })}
                color={colors.error}
                onPress={() => onRemove(photo.localId)}
              />
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, maxWidth: 104, alignItems: 'center' },
  thumbnail: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
