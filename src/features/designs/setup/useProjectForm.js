import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { DEFAULT_PROJECT } from '../../../core/design/create.js';
import {
  readAllowance,
  readCircuitNumber,
  readCompany,
  readDate,
  readProjectName,
} from '../../../core/design/fields.js';
import { wiringsFor } from '../../../core/electrical/wirings.js';
import { dayOf } from '../../../utils/dates.js';
import { formatPlain } from '../../../utils/numbers.js';
import { editDesign } from '../editDesign.js';
import { addProject } from '../libraryActions.js';
import { selectDesigns } from '../librarySlice.js';
import { selectDesign } from '../openDesignSlice.js';
import { useServices } from '../services.js';

const READERS = {
  name: readProjectName,
  company: readCompany,
  circuitNumber: readCircuitNumber,
  date: readDate,
  defaultAllowanceFt: readAllowance,
};

const readField = (key, entered) => READERS[key]?.(entered) ?? { value: entered };

/** Project Setup's values, for a new project or the open one. `saved` becomes { address? } once they are stored. */
export function useProjectForm(isNew) {
  const dispatch = useDispatch();
  const { now } = useServices();
  const openProject = useSelector((state) => selectDesign(state)?.project);
  const lastCompany = useSelector((state) => selectDesigns(state)[0]?.company ?? '');
  const [initial] = useState(() => {
    const project = isNew ? { ...DEFAULT_PROJECT, company: lastCompany, date: dayOf(new Date(now())) } : openProject;
    return { ...project, defaultAllowanceFt: formatPlain(project.defaultAllowanceFt) };
  });
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState({});
  const [isSaving, setSaving] = useState(false);
  const [saved, setSaved] = useState(null);

  function change(key, value) {
    setErrors((others) => ({ ...others, [key]: undefined }));
    setValues((others) => {
      const changed = { ...others, [key]: value };
      return wiringsFor(changed.systemVoltage).includes(changed.wiring) ? changed : { ...changed, wiring: 'single' };
    });
  }

  /** Updates the error of each of `keys`, and returns the invalid keys. */
  function validateFields(keys = Object.keys(READERS)) {
    const fieldErrors = Object.fromEntries(keys.map((key) => [key, readField(key, values[key]).error]));
    setErrors((previous) => ({ ...previous, ...fieldErrors }));
    return keys.filter((key) => fieldErrors[key]);
  }

  async function saveProject() {
    if (isSaving) return;
    setSaving(true);
    // Only what was changed here is written, so nothing that arrived by sync meanwhile is undone.
    const keys = Object.keys(values).filter((key) => isNew || values[key] !== initial[key]);
    const changes = Object.fromEntries(keys.map((key) => [key, readField(key, values[key]).value]));
    if (!isNew) dispatch(editDesign({ type: 'changeProject', changes }));
    setSaved(isNew ? { address: await dispatch(addProject(changes)) } : {});
  }

  return {
    initial,
    validateFields,
    saveProject,
    saved,
    isSaving,
    hasErrors: Object.values(errors).some(Boolean),
    hasUnsavedChanges: !saved && !shallowEqual(values, initial),
    chosen: (key) => ({ value: values[key], onChange: (value) => change(key, value) }),
    typed: (key) => ({
      value: values[key],
      error: errors[key],
      onChangeText: (text) => change(key, text),
      onBlur: () => values[key] !== initial[key] && validateFields([key]),
    }),
  };
}
