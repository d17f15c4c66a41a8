import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Field } from '../../../components/Field.js';
import { Panel } from '../../../components/Panel.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { TextField } from '../../../components/TextField.js';
import { useLayout } from '../../../components/theme.js';
import { readDistance } from '../../../core/design/fields.js';
import { drawingScale, scaleFrom } from '../../../core/geometry/scale.js';
import { UNKNOWN } from '../../../utils/numbers.js';
import { editDesign, showToast } from '../../designs/index.js';
import { selectTools } from '../toolsSlice.js';

export function CalibrationEditor({ onClose }) {
  const dispatch = useDispatch();
  const { isWide } = useLayout();
  const { points } = useSelector(selectTools);
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const typed = readDistance(text);
  const feetPerUnit = typed.error ? null : scaleFrom(points, typed.value);

  function confirm() {
    const calibration = { type: 'calibrate', points, distanceFt: typed.value };
    const problem = typed.error ?? dispatch(editDesign(calibration, { isAtField: true }))?.message;
    setError(problem);
    if (problem) return;
    dispatch(showToast({ message: `Scale set to ${drawingScale(feetPerUnit)}.` }));
    onClose();
  }

  function type(value) {
    setText(value);
    setError(null);
  }

  return (
    <Panel kind="Calibration" title="How far apart are they?" onClose={onClose}>
      <TextField
        label="Real distance"
        placeholder={`Such as 96.5 or 96' 6"`}
        unit="ft"
        keypad="length"
        autoFocus={isWide}
        value={text}
        error={error}
        onChangeText={type}
        onSubmitEditing={confirm}
      />
      <Row>
        <Field fill label="Drawing scale" help="Compare it with the sheet’s.">
          <Text variant="title">{feetPerUnit ? drawingScale(feetPerUnit) : UNKNOWN}</Text>
        </Field>
        <Button kind="primary" label="Set scale" onPress={confirm} />
      </Row>
    </Panel>
  );
}
