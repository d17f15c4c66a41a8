import { useSelector } from 'react-redux';
import { useLayout } from '../../components/theme.js';
import { supplyName } from '../../core/electrical/wirings.js';
import { selectSaveState } from './librarySlice.js';
import { selectDesign } from './openDesignSlice.js';

/** The open design's name, and a line about it, for a top bar. */
export function useDesignHeading() {
  const project = useSelector((state) => selectDesign(state)?.project);
  const saveState = useSelector(selectSaveState);
  const { isNarrow } = useLayout();
  const { name, circuitNumber, systemVoltage } = project;
  const facts = isNarrow
    ? [circuitNumber, `${systemVoltage} V`]
    : [circuitNumber && `Circuit ${circuitNumber}`, supplyName(project)];
  return { title: name, subtitle: [...facts, saveState].filter(Boolean).join(' · ') };
}
