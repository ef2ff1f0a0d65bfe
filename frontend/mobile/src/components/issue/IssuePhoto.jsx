import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator, Icon, useTheme } from 'react-native-paper';
import { useRuntime } from '../../hooks/useRuntime';
import { useGetPhotoQuery } from '../../services/issues';

function useLocalPhoto(localId) {
  const { photoFiles } = useRuntime().device;
  const [state, setState] = useState({});

  useEffect(() => {
    if (localId)
      photoFiles.getPhotoUri(localId).then(
        data => setState({ data }),
        error => setState({ error }),
      );
  }, [photoFiles, localId]);

  return state;
}

/** Shows `photo`, which is `{ localId }` for a file on the phone or `{ path }` for one on the server. */
export function IssuePhoto({ photo, label, resizeMode, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const localPhoto = useLocalPhoto(photo.localId);
  const serverPhoto = useGetPhotoQuery(photo.path, {
    skip: !photo.path,
    refetchOnMountOrArgChange: false,
  });
  const { data: uri, error } = photo.path ? serverPhoto : localPhoto;

  if (uri)
    return (
      <Image
        accessible
        source={{ uri }}
        aria-label={label}
        resizeMode={resizeMode}
        style={style}
      />
    );
  return (
    <View
      accessible
      role="img"
      aria-label={error ? t('photos.unavailable') : t('common.loading')}
      style={[styles.placeholder, { backgroundColor: colors.surface }, style]}
    >
      {error ? (
        <Icon
          source="image-off-outline"
          size={32}
          color={colors.onSurfaceVariant}
        />
      ) : (
        <ActivityIndicator aria-hidden />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
