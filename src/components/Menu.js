import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu as PaperMenu } from 'react-native-paper';
import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { Overlay } from './Overlay.js';
import { Row } from './Stack.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';
import { RADIUS, TARGET } from './theme.js';

const WIDTH = 248;

/** A button that opens a list of { label, icon, color?, disabled?, onPress }. */
export function Menu({ label, color, items }) {
  const button = useRef(null);
  const [anchor, setAnchor] = useState(null);
  // Paper right-aligns the menu to `anchor` when it does not fit to the right of it.
  const openMenu = () =>
    button.current.measureInWindow((x, y, width, height) => setAnchor({ x: x + width, y: y + height }));
  const closeMenu = () => setAnchor(null);
  const selectItem = (item) => {
    closeMenu();
    item.onPress();
  };
  return (
    <View ref={button} collapsable={false}>
      <IconButton icon="dots-vertical" label={label} color={color} aria-haspopup="menu" onPress={openMenu} />
      {/* Paper's menu can stop opening if it stays mounted while closed. */}
      {anchor && (
        <PaperMenu visible anchor={anchor} onDismiss={closeMenu} contentStyle={styles.menu}>
          <Overlay role="menu" aria-label={label} onClose={closeMenu}>
            {items.filter(Boolean).map((item) => (
              <Tappable
                key={item.label}
                role="menuitem"
                disabled={item.disabled}
                onPress={() => selectItem(item)}
                style={[styles.item, item.disabled && styles.disabled]}
              >
                <Row gap={12}>
                  <Icon name={item.icon} color={item.color ?? 'muted'} />
                  <Text color={item.color} style={styles.label}>
                    {item.label}
                  </Text>
                </Row>
              </Tappable>
            ))}
          </Overlay>
        </PaperMenu>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { width: WIDTH, borderRadius: RADIUS },
  item: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: 16, outlineOffset: -2 },
  label: { flex: 1 },
  disabled: { opacity: 0.4 },
});
