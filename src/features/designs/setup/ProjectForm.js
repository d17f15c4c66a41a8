import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { ChoiceList, SegmentsField } from '../../../components/Choices.js';
import { DateField } from '../../../components/DateField';
import { Field } from '../../../components/Field.js';
import { PickerField } from '../../../components/PickerField.js';
import { BottomBar, ScrollPage } from '../../../components/Screen.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { TextField } from '../../../components/TextField.js';
import { useLayout } from '../../../components/theme.js';
import { BREAKER_SIZES, VOLTAGES } from '../../../core/electrical/tables.js';
import { WIRINGS, wiringsFor } from '../../../core/electrical/wirings.js';
import { MATERIAL_OPTIONS, SIZE_OPTIONS } from '../wireOptions.js';

const VOLTAGE_OPTIONS = VOLTAGES.map((value) => ({ value, label: `${value} V` }));
const BREAKER_OPTIONS = [
  { value: null, label: 'Automatic', detail: 'The smallest that carries 125% of the load.' },
  ...BREAKER_SIZES.map((value) => ({ value, label: `${value} A` })),
];

const wiringOptions = (systemVoltage) =>
  Object.entries(WIRINGS).map(([value, { name, explanation }]) => {
    const disabled = !wiringsFor(systemVoltage).includes(value);
    return { value, label: name, disabled, detail: disabled ? 'Needs 208 V or 480 V.' : explanation };
  });

/** `onExpand` is called after the user expands the section and it has been laid out. */
function MoreOptions({ form, onExpand }) {
  const { breakerAmps, defaultAllowanceFt } = form.initial;
  const isInitiallyOpen = breakerAmps !== null || defaultAllowanceFt !== '0';
  const [isOpen, setOpen] = useState(isInitiallyOpen);
  const allowance = form.typed('defaultAllowanceFt');
  const breaker = form.chosen('breakerAmps');
  const isShown = isOpen || Boolean(allowance.error);
  return (
    <>
      <Button
        kind="link"
        label="More options"
        icon={isShown ? 'chevron-up' : 'chevron-down'}
        onPress={() => setOpen(!isOpen)}
        style={styles.more}
      />
      {isShown && (
        <Card onLayout={isInitiallyOpen ? undefined : onExpand}>
          <PickerField
            label="Breaker"
            text={BREAKER_OPTIONS.find((option) => option.value === breaker.value).label}
            listOptions={() => BREAKER_OPTIONS}
            {...breaker}
          />
          <TextField
            label="Allowance per run"
            help="Slack and risers, added to each new run."
            unit="ft"
            keypad="length"
            {...allowance}
          />
        </Card>
      )}
    </>
  );
}

/** `form` comes from useProjectForm. */
export function ProjectForm({ form }) {
  const { isWide } = useLayout();
  const Columns = isWide ? Row : Stack;
  const width = isWide ? 1000 : 600;
  const voltage = form.chosen('systemVoltage');
  const scrollView = useRef(null);

  function submitForm() {
    const [firstInvalidKey] = form.validateFields();
    if (!firstInvalidKey) form.saveProject();
    // The allowance is the only typed field outside the first card.
    else if (firstInvalidKey === 'defaultAllowanceFt') scrollView.current.scrollToEnd();
    else scrollView.current.scrollTo({ y: 0 });
  }

  return (
    <>
      <ScrollPage ref={scrollView} width={width}>
        <Columns gap={16} style={styles.columns}>
          <Stack gap={16} fill={isWide}>
            <Card title="Report header">
              <TextField label="Project name" placeholder="Such as North parking lot" {...form.typed('name')} />
              <TextField label="Company" {...form.typed('company')} />
              <Row top gap={12}>
                <TextField fill label="Circuit number" placeholder="Such as LP1-3" {...form.typed('circuitNumber')} />
                <DateField fill label="Date" {...form.chosen('date')} error={form.typed('date').error} />
              </Row>
            </Card>
            {isWide && <WireCard form={form} />}
          </Stack>
          <Stack gap={16} fill={isWide}>
            <Card title="Supply">
              <SegmentsField label="System voltage" options={VOLTAGE_OPTIONS} {...voltage} />
              <Field label="Phase and wiring">
                <ChoiceList
                  label="Phase and wiring"
                  options={wiringOptions(voltage.value)}
                  {...form.chosen('wiring')}
                />
              </Field>
            </Card>
            {!isWide && <WireCard form={form} />}
            <MoreOptions form={form} onExpand={() => scrollView.current.scrollToEnd()} />
          </Stack>
        </Columns>
      </ScrollPage>
      <BottomBar style={{ maxWidth: width - (isWide ? 16 : 0) }}>
        <Text variant="small" color="fail" style={styles.problem}>
          {form.hasErrors ? 'Check the field marked in red.' : ''}
        </Text>
        <Button kind="primary" label="Save" isBusy={form.isSaving} onPress={submitForm} style={styles.save} />
      </BottomBar>
    </>
  );
}

const WireCard = ({ form }) => (
  <Card title="Wire for new runs">
    <SegmentsField label="Material" options={MATERIAL_OPTIONS} {...form.chosen('defaultMaterial')} />
    <SegmentsField label="Size (AWG)" options={SIZE_OPTIONS} {...form.chosen('defaultAwg')} />
  </Card>
);

const styles = StyleSheet.create({
  columns: { alignItems: 'stretch' },
  more: { alignSelf: 'flex-start' },
  problem: { flex: 1 },
  save: { minWidth: 132 },
});
