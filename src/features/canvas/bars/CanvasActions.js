import { useDispatch, useSelector } from 'react-redux';
import { Button, IconButton } from '../../../components/Button.js';
import { Menu } from '../../../components/Menu.js';
import { useLayout } from '../../../components/theme.js';
import { Tooltip } from '../../../components/Tooltip.js';
import { redo, saveOpenAsFile, selectAnalysis, selectCanRedo, selectCanUndo, undo } from '../../designs/index.js';
import { chooseTool } from '../toolsSlice.js';

/** The Canvas's part of the top bar. */
export function CanvasActions({ onResults, onExport, onSizeWires, onSetup, onNextCircuit }) {
  const dispatch = useDispatch();
  const { isDocked } = useLayout();
  const undoing = {
    label: 'Undo',
    icon: 'undo',
    disabled: !useSelector(selectCanUndo),
    onPress: () => dispatch(undo()),
  };
  const redoing = {
    label: 'Redo',
    icon: 'redo',
    disabled: !useSelector(selectCanRedo),
    onPress: () => dispatch(redo()),
  };
  const isAllWired = useSelector((state) => selectAnalysis(state).gaps.unconnected.length === 0);
  return (
    <>
      <Tooltip text="Undo (Ctrl+Z or ⌘Z)">
        <IconButton color="white" {...undoing} />
      </Tooltip>
      {isDocked && (
        <Tooltip text="Redo (Ctrl+Shift+Z or ⇧⌘Z)">
          <IconButton color="white" {...redoing} />
        </Tooltip>
      )}
      {isDocked && <Button kind="onInk" label="Results" icon="table-large" onPress={onResults} />}
      <Button kind="primary" label="Export" icon={isDocked ? 'file-export-outline' : undefined} onPress={onExport} />
      <Menu
        label="More"
        color="white"
        items={[
          !isDocked && redoing,
          !isDocked && { label: 'Size wires', icon: 'auto-fix', onPress: onSizeWires },
          {
            label: 'Wire the rest',
            icon: 'sitemap-outline',
            disabled: isAllWired,
            onPress: () => dispatch(chooseTool('wireRest')),
          },
          { label: 'Project Setup', icon: 'tune-variant', onPress: onSetup },
          { label: 'New circuit on this plan', icon: 'plus-box-multiple-outline', onPress: onNextCircuit },
          { label: 'Save as file', icon: 'tray-arrow-down', onPress: () => dispatch(saveOpenAsFile()) },
        ]}
      />
    </>
  );
}
