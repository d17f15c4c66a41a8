import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { foldText } from '../utils/text.js';
import { ChoiceList } from './Choices.js';
import { Dialog } from './Dialog.js';
import { Field } from './Field.js';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';
import { inputFrame, TextBox } from './TextField.js';

const SEARCHABLE_FROM = 16;
const MOST_LISTED = 60;

function PickerDialog({ label, options, value, onChange, onClose }) {
  const [search, setSearch] = useState('');
  const matches = options.filter((option) => foldText(option.label).includes(foldText(search)));
  const choose = (chosen) => {
    onClose();
    onChange(chosen);
  };
  return (
    <Dialog title={label} onClose={onClose}>
      {options.length >= SEARCHABLE_FROM && (
        <TextBox label="Search" placeholder="Search" icon="magnify" onChangeText={setSearch} />
      )}
      {matches.length === 0 ? (
        <Text color="muted">Nothing matches. Try fewer letters.</Text>
      ) : (
        <ChoiceList label={label} options={matches.slice(0, MOST_LISTED)} value={value} onChange={choose} />
      )}
      {matches.length > MOST_LISTED && (
        <Text color="muted">Search to find the other {matches.length - MOST_LISTED}.</Text>
      )}
    </Dialog>
  );
}

/** Shows `text`, and opens a list to choose from. `listOptions()` is called only then. */
export function PickerField({ label, help, text, listOptions, ...choice }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <Field label={label} help={help}>
      <Tappable label={`${label}: ${text}`} aria-haspopup="dialog" onPress={() => setOpen(true)} style={styles.box}>
        <Row>
          <Text numberOfLines={1} style={styles.text}>
            {text}
          </Text>
          <Icon name="chevron-down" color="muted" />
        </Row>
      </Tappable>
      {isOpen && <PickerDialog label={label} options={listOptions()} onClose={() => setOpen(false)} {...choice} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { ...inputFrame, justifyContent: 'center', paddingHorizontal: 10 },
  text: { flex: 1 },
});
