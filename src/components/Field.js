import { Stack } from './Stack.js';
import { Text } from './Text.js';

export const FieldNote = ({ help, error }) =>
  Boolean(error || help) && (
    <Text variant="small" color={error ? 'fail' : 'muted'} role={error ? 'alert' : undefined}>
      {error || help}
    </Text>
  );

/** A control with its label above, and its error or help beneath. */
export const Field = ({ label, fill, children, ...note }) => (
  <Stack gap={4} fill={fill}>
    <Text variant="label" color="muted">
      {label}
    </Text>
    {children}
    <FieldNote {...note} />
  </Stack>
);
