import { useDispatch } from 'react-redux';
import { Busy } from '../../components/Busy.js';
import { Dialog } from '../../components/Dialog.js';
import { drawingScale } from '../../core/geometry/scale.js';
import { editDesign } from '../designs/index.js';
import { PagePicker } from './PagePicker.js';

/** `planImport` comes from usePlanImport. */
export function PlanImportDialog({ planImport: { step, cancel, pickAndImport }, onCalibrate }) {
  const dispatch = useDispatch();
  if (!step) return null;
  const closingThen = (action) => () => {
    cancel();
    action();
  };

  const dialogs = {
    busy: ({ label }) => ({ title: 'Import Plan', children: <Busy label={label} /> }),
    choosing: ({ fileName, pdf, choose }) => ({
      title: `Which page of ${fileName}?`,
      width: 760,
      list: <PagePicker pdf={pdf} onChoose={choose} />,
    }),
    confirmingScale: ({ feetPerUnit }) => ({
      title: `Is this sheet also ${drawingScale(feetPerUnit)}?`,
      message: 'It is the same size as the last one. Until you confirm the scale or calibrate, lengths are unknown.',
      closeLabel: 'Later',
      actions: [
        { label: 'Calibrate again', kind: 'plain', onPress: closingThen(onCalibrate) },
        {
          label: 'Keep the scale',
          onPress: closingThen(() => dispatch(editDesign({ type: 'changeProject', changes: { feetPerUnit } }))),
        },
      ],
    }),
    failed: ({ title, advice }) => ({
      title,
      message: advice,
      closeLabel: 'Close',
      actions: [{ label: 'Choose another', onPress: closingThen(pickAndImport) }],
    }),
  };
  return <Dialog onClose={cancel} {...dialogs[step.name](step)} />;
}
