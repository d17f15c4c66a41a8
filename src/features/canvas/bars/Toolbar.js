import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon.js';
import { BottomBar } from '../../../components/Screen.js';
import { Tappable } from '../../../components/Tappable.js';
import { Text } from '../../../components/Text.js';
import { colors, RADIUS, TARGET, useLayout } from '../../../components/theme.js';
import { Tooltip } from '../../../components/Tooltip.js';
import { selectTools } from '../toolsSlice.js';
import { selectHint } from './HintBar.js';
import { TOOL_BUTTONS } from './toolButtons.js';

/** A rail on the left where editors dock, and otherwise a bar along the bottom. */
export function Toolbar({ onTool }) {
  const { isDocked, isShort } = useLayout();
  const active = useSelector((state) => selectTools(state).tool);
  const suggested = useSelector((state) => selectHint(state).suggests);
  const showsFullNames = isDocked && !isShort;

  const buttons = TOOL_BUTTONS.map(({ tool, name, shortName, icon, shortcut }) => {
    const color = tool === active ? 'action' : 'muted';
    return (
      <Fragment key={tool}>
        {showsFullNames && tool === 'plan' && <View style={styles.divider} />}
        <Tooltip text={`${name} (${shortcut})`} side={isDocked ? 'right' : 'above'} style={!isDocked && styles.share}>
          <Tappable
            label={name}
            aria-pressed={tool === active}
            accessibilityState={{ selected: tool === active }}
            onPress={() => onTool(tool)}
            style={[styles.button, !isShort && styles.tall, tool === active && styles.active]}
          >
            <>
              <Icon name={icon} size={isShort ? 22 : 24} color={color} />
              <Text variant="tiny" color={color} maxFontSizeMultiplier={1.1} style={styles.name}>
                {showsFullNames ? name : shortName}
              </Text>
              {tool === suggested && <View style={styles.nextStep} />}
            </>
          </Tappable>
        </Tooltip>
      </Fragment>
    );
  });

  const Bar = isDocked ? View : BottomBar;
  return (
    <Bar role="toolbar" aria-label="Tools" style={isDocked ? [styles.rail, isShort && styles.shortRail] : styles.bar}>
      {/* With its safe-area insets, a phone in landscape can be too short for six buttons. */}
      {isShort ? <ScrollView>{buttons}</ScrollView> : buttons}
    </Bar>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: 88,
    gap: 4,
    padding: 6,
    zIndex: 1,
    backgroundColor: colors.white,
    borderRightColor: colors.line,
    borderRightWidth: 1,
  },
  shortRail: { width: 68, padding: 4 },
  bar: { gap: 0, paddingHorizontal: 4, paddingVertical: 4, maxWidth: 600 },
  share: { flex: 1 },
  button: { minHeight: TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
  tall: { gap: 3, paddingVertical: 7 },
  active: { backgroundColor: colors.actionTint },
  name: { textAlign: 'center' },
  divider: { height: 1, margin: 8, backgroundColor: colors.line },
  nextStep: {
    position: 'absolute',
    top: 4,
    left: '50%',
    marginLeft: 12,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.action,
  },
});
