import { useFonts } from 'expo-font';
import { configureFonts, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { Icon } from './Icon.js';
import { colors, FONT_FILES, fontFamilyOf } from './theme.js';

const FONTS = Object.fromEntries(Object.entries(FONT_FILES).map(([weight, file]) => [fontFamilyOf(weight), file]));

const role = (name, color, tint) => {
  const capitalised = name[0].toUpperCase() + name.slice(1);
  return {
    [name]: color,
    [`on${capitalised}`]: colors.white,
    [`${name}Container`]: tint,
    [`on${capitalised}Container`]: color,
  };
};

const PAPER_THEME = {
  ...MD3LightTheme,
  roundness: 2,
  fonts: configureFonts({ config: { fontFamily: fontFamilyOf(400), fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    ...role('primary', colors.action, colors.actionTint),
    ...role('secondary', colors.ink, colors.ground),
    ...role('tertiary', colors.ink, colors.ground),
    ...role('error', colors.fail, colors.failTint),
    background: colors.ground,
    onBackground: colors.ink,
    surface: colors.white,
    onSurface: colors.ink,
    surfaceVariant: colors.line,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.line,
    onSurfaceDisabled: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.line,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.white,
    inversePrimary: colors.lamp,
    backdrop: 'rgba(19, 32, 58, 0.5)',
    elevation: Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, level ? colors.white : 'transparent']),
    ),
  },
};

const SETTINGS = { icon: (props) => <Icon {...props} /> };

export function ThemeProvider({ children }) {
  const [hasFonts, fontError] = useFonts(FONTS);
  return (
    (hasFonts || fontError) && (
      <PaperProvider theme={PAPER_THEME} settings={SETTINGS}>
        {children}
      </PaperProvider>
    )
  );
}
