import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../config/theme';
import { useRuntime } from '../../hooks/useRuntime';
import { Row } from './Row';
import { Section } from './Section';
import { Tag } from './Tag';

/** A view-only map with its coordinates. A phone that has no map shows the coordinates alone. */
export function LocationSection({ lat, lng }) {
  const { t } = useTranslation();
  const { MapView } = useRuntime().device;
  const hasPosition = typeof lat === 'number';

  return (
    <Section title={t('location.title')}>
      {hasPosition && MapView ? (
        <View aria-hidden style={styles.map}>
          <MapView lat={lat} lng={lng} />
        </View>
      ) : null}
      <Row wrap>
        {hasPosition ? (
          <Tag
            icon="map-marker"
            label={`${lat.toFixed(5)}, ${lng.toFixed(5)}`}
          />
        ) : (
          <Tag
            tone="warning"
            icon="map-marker-off"
            label={t('location.missing')}
          />
        )}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 150,
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
