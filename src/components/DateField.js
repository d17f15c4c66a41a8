import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { dayOf, formatDay, noonOf } from '../utils/dates.js';
import { Field } from './Field.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';
import { inputFrame } from './TextField.js';
import { colors, TARGET } from './theme.js';

export function DateField({ label, value, onChange, ...field }) {
  const picker = { mode: 'date', value: noonOf(value), onValueChange: (_, date) => onChange(dayOf(date)) };
  return (
    <Field label={label} {...field}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          display="compact"
          accessibilityLabel={label}
          accentColor={colors.action}
          style={styles.compact}
        />
      ) : (
        <Tappable label={label} onPress={() => DateTimePickerAndroid.open(picker)} style={styles.box}>
          <Text>{formatDay(value)}</Text>
        </Tappable>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start', minHeight: TARGET },
  box: { ...inputFrame, justifyContent: 'center', paddingHorizontal: 10 },
});
