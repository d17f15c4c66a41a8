import { StyleSheet } from 'react-native';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Row, Stack } from './Stack.js';
import { Text } from './Text.js';
import { colors, RADIUS } from './theme.js';

const TONES = {
  info: { icon: 'information-outline', color: 'action', tint: 'actionTint' },
  warning: { icon: 'alert-outline', color: 'unconnected', tint: 'warningTint' },
  fail: { icon: 'alert-circle', color: 'fail', tint: 'failTint' },
};

/** A message that stays, with what can be done about it. `actions` are Button props. A banner spans the screen. */
export function Notice({ tone = 'info', title, message, actions = [], isBanner, ...props }) {
  const { icon, color, tint } = TONES[tone];
  return (
    <Row
      wrap
      style={[styles.notice, { backgroundColor: colors[tint], borderRadius: isBanner ? 0 : RADIUS }]}
      {...props}
    >
      <Row top style={styles.words}>
        <Icon name={icon} color={color} />
        <Stack fill>
          {title && <Text variant="strong">{title}</Text>}
          <Text>{message}</Text>
        </Stack>
      </Row>
      {actions.length > 0 && (
        <Row>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, paddingVertical: 8, justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, paddingVertical: 4 },
});
