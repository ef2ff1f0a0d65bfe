import { formatPaise } from '@badlo/domain/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Line, Rect } from 'react-native-svg';
import { useFormatters } from '../../hooks/useFormatters';
import { Caption } from '../common/Caption';
import { Row } from '../common/Row';

const HEIGHT = 56;
const DAY_WIDTH = 10;
const BAR_WIDTH = 7;

/** One bar for each day's closing balance. A negative balance hangs below the zero line. */
export function BalanceChart({ dailyBalances }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay } = useFormatters();

  const balances = dailyBalances.map(day => day.balancePaise);
  const lowest = Math.min(...balances);
  const highest = Math.max(...balances);
  const top = Math.max(highest, 1);
  const toY = paise => ((top - paise) / (top - Math.min(lowest, 0))) * HEIGHT;
  const width = balances.length * DAY_WIDTH;

  return (
    <View
      accessible
      role="img"
      aria-label={t('wallet.chart', {
        lowest: formatPaise(lowest),
        highest: formatPaise(highest),
      })}
    >
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${width} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {dailyBalances.map(({ day, balancePaise }, index) => (
          <Rect
            key={day}
            x={index * DAY_WIDTH}
            y={toY(Math.max(balancePaise, 0))}
            width={BAR_WIDTH}
            height={Math.abs(toY(balancePaise) - toY(0))}
            rx={1.5}
            fill={balancePaise < 0 ? colors.error : colors.accent}
          />
        ))}
        <Line
          x1={0}
          x2={width}
          y1={toY(0)}
          y2={toY(0)}
          stroke={colors.outline}
        />
      </Svg>
      <Row spread>
        <Caption>{formatDay(dailyBalances[0].day)}</Caption>
        <Caption>{formatDay(dailyBalances.at(-1).day)}</Caption>
      </Row>
    </View>
  );
}
