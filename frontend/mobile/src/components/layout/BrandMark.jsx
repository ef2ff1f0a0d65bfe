import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

/** Badlo's logo, for a navy ground: a bolt between two swap arrows. */
export function BrandMark({ size }) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path
        d="M8 28A24.3 24.3 0 0 1 52 18M53 8V19H42M56 36A24.3 24.3 0 0 1 12 46M11 56V45H22"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M35 17L22 35H30.5L29 47L42 29H33.5Z" fill={colors.brandGreen} />
    </Svg>
  );
}
