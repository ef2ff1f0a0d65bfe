import { Icon, Text, useTheme } from 'react-native-paper';
import { IconDisc } from './IconDisc';
import { Panel } from './Panel';
import { Fill, Row } from './Row';

/** A card with an icon and a title that leads to another screen. */
export function LinkPanel({ icon, tone, title, onPress, children }) {
  const { colors } = useTheme();

  return (
    <Panel onPress={onPress}>
      <Row>
        <IconDisc icon={icon} tone={tone} />
        <Fill>
          {title ? <Text variant="titleMedium">{title}</Text> : null}
          {children}
        </Fill>
        {onPress ? (
          <Icon
            source="chevron-right"
            size={22}
            color={colors.onSurfaceVariant}
          />
        ) : null}
      </Row>
    </Panel>
  );
}
