import { MD3LightTheme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { small: 8, card: 12, action: 16, tile: 20, header: 30 };
export const MIN_TOUCH_SIZE = 48;
export const PRESSED_STYLE = { opacity: 0.7 };

// One family for each weight, because Android does not choose a bundled font by fontWeight.
export const fontFamilies = {
  regular: 'NotoSansDevanagari-Regular',
  semiBold: 'NotoSansDevanagari-SemiBold',
  bold: 'NotoSansDevanagari-Bold',
};

// No line height is set, because a tight one clips Devanagari vowel signs.
const buildFont = (fontFamily, fontSize) => ({
  fontFamily,
  fontSize,
  fontWeight: '400',
  letterSpacing: 0,
  // Android would pad each text to this font's tallest glyph, making it 44% taller.
  includeFontPadding: false,
});

const fonts = {
  default: buildFont(fontFamilies.regular, 14),
  bodySmall: buildFont(fontFamilies.regular, 13),
  bodyMedium: buildFont(fontFamilies.regular, 14),
  bodyLarge: buildFont(fontFamilies.regular, 16),
  labelSmall: buildFont(fontFamilies.semiBold, 12),
  labelMedium: buildFont(fontFamilies.semiBold, 13),
  labelLarge: buildFont(fontFamilies.semiBold, 14),
  titleSmall: buildFont(fontFamilies.semiBold, 15),
  titleMedium: buildFont(fontFamilies.semiBold, 16),
  titleLarge: buildFont(fontFamilies.bold, 19),
  headlineSmall: buildFont(fontFamilies.bold, 24),
  headlineLarge: buildFont(fontFamilies.bold, 32),
};

const colors = {
  ...MD3LightTheme.colors,
  primary: '#002682',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#D6E3FF',
  onPrimaryFaint: 'rgba(255, 255, 255, 0.08)',
  onPrimaryTranslucent: 'rgba(255, 255, 255, 0.16)',
  primaryTint: 'rgba(0, 38, 130, 0.12)',
  primaryContainer: '#D6E3FF',
  onPrimaryContainer: '#001B3D',
  secondary: '#1E45B5',
  secondaryContainer: '#D9E2FF',
  onSecondaryContainer: '#001849',
  accent: '#4A6CFF',
  brandGreen: '#86DF20',
  plate: '#0B6B35',
  background: '#FFFFFF',
  onBackground: '#00103D',
  surface: '#E5ECFF',
  onSurface: '#00103D',
  surfaceVariant: '#ECEEF4',
  onSurfaceVariant: '#424C6B',
  outline: '#68708A',
  outlineVariant: '#C5CCE0',
  error: '#B00D05',
  errorContainer: '#FFDAD6',
  onErrorContainer: '#410002',
  success: '#2B6A00',
  successContainer: '#E8F5D8',
  onSuccessContainer: '#1A3700',
  warning: '#7A5200',
  warningContainer: '#FFEFD5',
  onWarningContainer: '#3E2D00',
  backdrop: 'rgba(0, 16, 61, 0.55)',
  viewfinder: '#000000',
};

/** A fill, its text colour and a stronger colour for icons. Each has a contrast of 4.5:1 or more. */
const tones = {
  info: {
    container: colors.primaryContainer,
    text: colors.onPrimaryContainer,
    strong: colors.primary,
  },
  neutral: {
    container: colors.surfaceVariant,
    text: colors.onSurfaceVariant,
    strong: colors.onSurfaceVariant,
  },
  success: {
    container: colors.successContainer,
    text: colors.onSuccessContainer,
    strong: colors.success,
  },
  warning: {
    container: colors.warningContainer,
    text: colors.onWarningContainer,
    strong: colors.warning,
  },
  error: {
    container: colors.errorContainer,
    text: colors.onErrorContainer,
    strong: colors.error,
  },
};

export const theme = {
  ...MD3LightTheme,
  fonts: { ...MD3LightTheme.fonts, ...fonts },
  colors,
  tones,
};
