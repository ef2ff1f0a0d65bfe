import { useTranslation } from 'react-i18next';
import { Icon, Text, useTheme } from 'react-native-paper';
import {
  VEHICLE_STATUS_STYLES,
  VEHICLE_TYPE_ICONS,
} from '../../config/appearance';
import { Fill, Row } from '../common/Row';
import { Tag } from '../common/Tag';

export function RiderHeading({ vehicle }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row>
      <Icon
        source={VEHICLE_TYPE_ICONS[vehicle.type]}
        size={32}
        color={colors.onPrimary}
      />
      <Fill>
        <Text
          variant="titleLarge"
          role="heading"
          style={{ color: colors.onPrimary }}
        >
          {vehicle.rider?.name ?? t('vehicle.noRider')}
        </Text>
        <Row wrap>
          <Text style={{ color: colors.onPrimaryMuted }}>
            {t(`vehicle.types.${vehicle.type}`)}
          </Text>
          <Tag
            {...VEHICLE_STATUS_STYLES[vehicle.status]}
            label={t(`vehicle.statuses.${vehicle.status}`)}
          />
        </Row>
      </Fill>
    </Row>
  );
}
