import { StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { colors } from './theme.js';

/** A coloured pill that never relies on its colour alone. `label` is what it says in full, if `text` is short. */
export const Badge = ({ color, icon, text, label = text, isSmall }) => (
  <Row
    accessible
    role="img"
    aria-label={label}
    gap={isSmall ? 4 : 8}
    style={[isSmall ? styles.small : styles.large, { backgroundColor: colors[color] }]}
  >
    <Icon name={icon} size={isSmall ? 14 : 20} color="white" />
    <Text variant={isSmall ? 'tiny' : 'control'} color="white" numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  large: { minHeight: 38, borderRadius: 20, paddingLeft: 12, paddingRight: 16 },
  small: { minHeight: 22, borderRadius: 12, paddingLeft: 4, paddingRight: 8 },
});
