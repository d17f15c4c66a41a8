import Constants from 'expo-constants';
import { Dialog } from '../components/Dialog.js';
import { Field } from '../components/Field.js';
import { Logo } from '../components/Logo.js';
import { Row, Stack } from '../components/Stack.js';
import { Text } from '../components/Text.js';

const TOPICS = {
  Method:
    'Voltage drop uses the AC resistance of NEC Chapter 9, Table 9 (PVC conduit, 75 °C), against a 3% design limit. ' +
    'Wire loading uses Table 310.16 and 240.4. Each report lists what it assumes and what it does not check.',
  Privacy:
    'Lotwire collects no data and has no accounts. Your designs stay on this device, unless you turn on a copy in ' +
    'your own cloud folder.',
};

export const AboutSheet = ({ onClose }) => (
  <Dialog title="About Lotwire" closeLabel="Close" onClose={onClose}>
    <Row gap={12}>
      <Logo size={48} color="ink" />
      <Stack fill>
        <Text variant="strong">{Constants.expoConfig.description}</Text>
        <Text color="muted">Version {Constants.expoConfig.version}</Text>
      </Stack>
    </Row>
    {Object.entries(TOPICS).map(([topic, text]) => (
      <Field key={topic} label={topic}>
        <Text>{text}</Text>
      </Field>
    ))}
  </Dialog>
);
