import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useWindowDimensions } from 'react-native';
import { colors } from './colors.js';

export { colors };

export const RADIUS = 8;
export const TARGET = 44;
export const SHADOW = '0 1px 6px rgba(19, 32, 58, 0.18)';

export const fontFamilyOf = (weight) => `IBMPlexSans${weight}`;
export const FONT_FILES = { 400: IBMPlexSans_400Regular, 500: IBMPlexSans_500Medium, 600: IBMPlexSans_600SemiBold };

export const card = { backgroundColor: colors.white, borderColor: colors.line, borderWidth: 1, borderRadius: RADIUS };
export const floating = { backgroundColor: colors.white, borderRadius: RADIUS, boxShadow: SHADOW };

/** `isShort` is a phone on its side, which has no height for bars at the bottom and so docks like a wide screen. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const isWide = width >= 900;
  const isShort = height < 520 && width >= 640;
  return { isWide, isShort, isNarrow: width < 640, isDocked: isWide || isShort };
}
