import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Field, FieldNote } from '../../../components/Field.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { TextBox } from '../../../components/TextField.js';
import { fixtureVA } from '../../../core/circuit/nodeEdits.js';
import { readFixtureCount, readLoad } from '../../../core/design/fields.js';
import { formatPlain } from '../../../utils/numbers.js';
import { countOf } from '../../../utils/text.js';
import { editDesign } from '../../designs/index.js';
import { useEditField } from './useEditField.js';

const Term = ({ flex, field: { error, ...field }, ...box }) => (
  <View style={{ flex }}>
    <Field label={field.label}>
      <TextBox hasError={Boolean(error)} {...field} {...box} />
    </Field>
  </View>
);

export function LoadFields({ pole, unloadedCount }) {
  const dispatch = useDispatch();
  const nodeId = pole.id;
  const count = useEditField({
    label: 'Fixtures',
    text: formatPlain(pole.fixtureCount),
    read: readFixtureCount,
    editFor: (fixtureCount) => ({ type: 'setFixtures', nodeId, fixtureCount }),
  });
  const each = useEditField({
    label: 'VA each',
    text: formatPlain(fixtureVA(pole)),
    read: readLoad,
    editFor: (eachVA) => ({ type: 'setFixtures', nodeId, eachVA }),
  });
  const load = useEditField({
    label: 'Pole load',
    text: formatPlain(pole.loadVA),
    read: readLoad,
    editFor: (loadVA) => ({ type: 'setLoad', nodeId, loadVA }),
  });

  return (
    <>
      <Stack gap={4}>
        <Row gap={6}>
          <Term flex={2} field={count} keypad="count" />
          <Text color="muted" style={styles.operator}>
            ×
          </Text>
          <Term flex={3} field={each} keypad="decimal" />
          <Text color="muted" style={styles.operator}>
            =
          </Text>
          <Term flex={4} field={load} keypad="decimal" unit="VA" />
        </Row>
        <FieldNote help="VA is watts ÷ power factor." error={count.error ?? each.error ?? load.error} />
      </Stack>
      {pole.loadVA !== null && unloadedCount > 0 && (
        <Button
          kind="accent"
          label={`Use for the ${countOf(unloadedCount, 'pole')} with no load`}
          onPress={() => dispatch(editDesign({ type: 'shareLoad', nodeId, onlyUnloaded: true }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ operator: { marginTop: 22 } });
