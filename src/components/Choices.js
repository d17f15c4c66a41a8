import { StyleSheet, View } from 'react-native';
import { Field } from './Field.js';
import { Icon } from './Icon.js';
import { Row, Stack } from './Stack.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';
import { card, colors, TARGET } from './theme.js';

/** Turns { value: label } into options. An option may also have a `detail` under its label, or an `aside`. */
export const optionsFrom = (names) => Object.entries(names).map(([value, label]) => ({ value, label }));

const RadioGroup = ({ label, options, value, onChange, isRow, renderOption }) => (
  <View role="radiogroup" aria-label={label} style={[styles.group, isRow && styles.row]}>
    {options.map((option, index) => (
      <Tappable
        key={String(option.value)}
        role="radio"
        label={option.label}
        aria-checked={option.value === value}
        disabled={option.disabled}
        onPress={() => onChange(option.value)}
        style={[
          isRow ? styles.segment : styles.item,
          index > 0 && (isRow ? styles.afterSegment : styles.afterItem),
          option.value === value && styles.chosen,
          option.disabled && styles.disabled,
        ]}
      >
        {renderOption(option, option.value === value)}
      </Tappable>
    ))}
  </View>
);

const segment = ({ label, detail }, isChosen) => (
  <>
    <Text variant="control" color={isChosen ? 'action' : 'ink'} numberOfLines={1} maxFontSizeMultiplier={1.15}>
      {label}
    </Text>
    {detail}
  </>
);

const item = ({ label, detail, aside }, isChosen) => (
  <Row gap={12}>
    <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} color={isChosen ? 'action' : 'muted'} />
    <Stack fill>
      <Text variant="control">{label}</Text>
      {detail && (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      )}
    </Stack>
    {aside}
  </Row>
);

/** A few short choices side by side. */
export const Segments = (props) => <RadioGroup isRow renderOption={segment} {...props} />;

export const SegmentsField = ({ help, ...props }) => (
  <Field label={props.label} help={help}>
    <Segments {...props} />
  </Field>
);

/** Longer choices, one to a line. */
export const ChoiceList = (props) => <RadioGroup renderOption={item} {...props} />;

const option = { minHeight: TARGET, justifyContent: 'center', borderColor: colors.line, outlineOffset: -2 };

const styles = StyleSheet.create({
  group: { ...card, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  segment: { ...option, flex: 1, alignItems: 'center', paddingVertical: 4 },
  afterSegment: { borderLeftWidth: 1 },
  item: { ...option, paddingHorizontal: 12, paddingVertical: 8 },
  afterItem: { borderTopWidth: 1 },
  chosen: { backgroundColor: colors.actionTint },
  disabled: { opacity: 0.5 },
});
