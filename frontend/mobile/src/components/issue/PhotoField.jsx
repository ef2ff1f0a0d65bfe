import { MAX_PHOTO_COUNT } from '@badlo/domain/schemas/issues';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { ActionButton } from '../common/ActionButton';
import { ErrorCallout } from '../common/ErrorCallout';
import { FieldLabel } from '../common/FieldLabel';
import { Row } from '../common/Row';
import { PhotoGrid } from './PhotoGrid';

const SOURCE_ICONS = { camera: 'camera', gallery: 'image-multiple' };

export function PhotoField({ photoIds, isAdding, error, onAdd, onRemove }) {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <FieldLabel
        label={t('photos.countLabel', {
          added: photoIds.length,
          max: MAX_PHOTO_COUNT,
        })}
      />
      <PhotoGrid
        localIds={photoIds}
        onRemove={isAdding ? undefined : onRemove}
      />
      <ErrorCallout error={error} />
      {photoIds.length < MAX_PHOTO_COUNT && (
        <Row wrap>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <ActionButton
              key={source}
              variant="tonal"
              icon={icon}
              label={t(`photos.sources.${source}`)}
              disabled={isAdding}
              onPress={() => onAdd(source)}
              style={styles.button}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  button: { flexGrow: 1 },
});
