import { Field } from './Field.js';
import { inputFrame, inputText } from './TextField.js';

const STYLE = {
  ...inputFrame,
  ...inputText,
  borderStyle: 'solid',
  boxSizing: 'border-box',
  width: '100%',
  padding: '0 10px',
};

export const DateField = ({ label, value, onChange, ...field }) => (
  <Field label={label} {...field}>
    <input
      type="date"
      max="9999-12-31"
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={STYLE}
    />
  </Field>
);
