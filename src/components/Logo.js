import Svg, { Path } from 'react-native-svg';
import { MARK } from './mark.js';
import { colors } from './theme.js';

export const Logo = ({ size = 30, color = 'white' }) => (
  <Svg width={size} height={size} viewBox={MARK.viewBox} aria-hidden>
    <Path d={MARK.pole} stroke={colors[color]} strokeWidth={MARK.poleWidth} strokeLinecap="round" />
    <Path d={MARK.lamp} fill={colors.lamp} />
  </Svg>
);
