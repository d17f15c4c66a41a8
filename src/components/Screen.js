import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button.js';
import { KeyboardSafe } from './KeyboardSafe.js';
import { Logo } from './Logo.js';
import { Row, Stack } from './Stack.js';
import { Text } from './Text.js';
import { colors, useLayout } from './theme.js';

/** The top bar, and under it the screen's content, clear of notches and the keyboard. */
export function Screen({ title, subtitle, onBack, actions, children }) {
  const { top, left, right } = useSafeAreaInsets();
  const { isNarrow, isShort } = useLayout();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <KeyboardSafe style={styles.screen}>
      <View role="banner" style={[styles.bar, sides, { paddingTop: top }]}>
        <Row gap={isNarrow ? 0 : 8} style={{ minHeight: isShort ? 54 : 60, paddingHorizontal: isNarrow ? 4 : 8 }}>
          {onBack && <IconButton icon="arrow-left" label="Back" color="white" onPress={onBack} />}
          {!(onBack && isNarrow) && (
            <View style={!onBack && styles.leadingLogo}>
              <Logo />
            </View>
          )}
          <Stack fill style={styles.titles}>
            <Text variant={subtitle ? 'heading' : 'title'} color="white" level={1} numberOfLines={1}>
              {title}
            </Text>
            {subtitle && (
              <Text variant="small" color="onInkMuted" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </Stack>
          {actions}
        </Row>
      </View>
      <Stack fill role="main" style={sides}>
        {children}
      </Stack>
    </KeyboardSafe>
  );
}

/** The style for scrolling content that is centred, at most `width` wide, and ends clear of the home bar. */
export function usePageStyle(width) {
  const padding = useLayout().isWide ? 24 : 16;
  return [styles.page, { maxWidth: width, padding, paddingBottom: padding + useSafeAreaInsets().bottom }];
}

export const ScrollPage = ({ width, ...props }) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={usePageStyle(width)} {...props} />
);

/** A white bar along the bottom of the screen. */
export const BottomBar = ({ style, ...props }) => (
  <View style={[styles.bottomBar, { paddingBottom: useSafeAreaInsets().bottom }]}>
    <Row style={[styles.bottomRow, style]} {...props} />
  </View>
);

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.ground },
  bar: { backgroundColor: colors.ink, zIndex: 2 },
  leadingLogo: { marginLeft: 8 },
  titles: { paddingHorizontal: 4 },
  page: { width: '100%', alignSelf: 'center', gap: 16 },
  bottomBar: { backgroundColor: colors.white, borderTopColor: colors.line, borderTopWidth: 1 },
  bottomRow: { width: '100%', alignSelf: 'center', paddingHorizontal: 16, paddingVertical: 8 },
});
