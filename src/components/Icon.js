import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { colors } from './theme.js';

/** Keeps its room while the icon font loads, so nothing waits for the font or jumps when it comes. */
export const Icon = ({ name, size = 20, color = 'ink' }) => (
  <View aria-hidden style={{ width: size, height: size }}>
    <MaterialCommunityIcons name={name} size={size} color={colors[color] ?? color} style={{ lineHeight: size }} />
  </View>
);
