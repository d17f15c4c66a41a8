import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useDispatch } from 'react-redux';
import { Canvas, CanvasActions, chooseTool } from '../features/canvas/index.js';
import { closeDesign, NextCircuitDialog } from '../features/designs/index.js';
import { PlanDropZone, PlanImportDialog, usePlanImport } from '../features/plan/index.js';
import { SizeWiresDialog } from '../features/results/index.js';
import { DesignGate } from './DesignGate.js';
import { DesignPage, useDesignNavigation } from './DesignPage.js';

function OpenCanvas({ onOpen }) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const { onShow, ...goTo } = useDesignNavigation();
  const planImport = usePlanImport();
  const [dialog, setDialog] = useState(null);
  const sizeWires = useCallback(() => setDialog('sizeWires'), []);
  const closeDialog = () => setDialog(null);
  return (
    <DesignPage
      actions={<CanvasActions {...goTo} onSizeWires={sizeWires} onNextCircuit={() => setDialog('nextCircuit')} />}
    >
      <Canvas
        isActive={isFocused}
        onImportPlan={planImport.pickAndImport}
        onResults={goTo.onResults}
        onSizeWires={sizeWires}
      />
      {isFocused && <PlanDropZone onFile={planImport.importFile} />}
      <PlanImportDialog planImport={planImport} onCalibrate={() => dispatch(chooseTool('calibrate'))} />
      {dialog === 'sizeWires' && <SizeWiresDialog onShow={onShow} onClose={closeDialog} />}
      {dialog === 'nextCircuit' && <NextCircuitDialog onOpen={onOpen} onClose={closeDialog} />}
    </DesignPage>
  );
}

/** The Canvas lies under a design's other screens, so the design is open for as long as this is mounted. */
export function CanvasScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const close = useEffectEvent(() => void dispatch(closeDesign(route.params.design)));
  useEffect(() => () => close(), []);
  return (
    <DesignGate>
      <OpenCanvas onOpen={(design) => navigation.replace('Canvas', { design })} />
    </DesignGate>
  );
}
