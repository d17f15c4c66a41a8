import { createFileName } from '../../utils/text.js';
import { gapsOf } from '../electrical/problems.js';
import { wireTotals } from '../electrical/wireTotals.js';
import { circuitBounds } from '../geometry/sheet.js';
import { diagramShapes, frameDiagram } from './diagram.js';
import { createFlow, MARGIN, rule, textLines, TYPE } from './flow.js';
import { addMethodSection } from './method.js';
import { planOverlay, setOverlay } from './overlay.js';
import { setTable } from './setTable.js';
import { setHeader, setSummary } from './summary.js';
import { poleColumns, segmentColumns, totalColumns, TOTALS_NOTE } from './tables.js';

const DIAGRAM_HEIGHTS = [250, 330, 420];
const DIAGRAM_MARGIN_PIXELS = 42;
// The segment table's heading and first rows, which belong on page 1.
const TABLE_START_HEIGHT = 120;

export const getReportFileName = ({ name, circuitNumber }) =>
  createFileName([name, circuitNumber, 'Voltage drop'], 'pdf');

function addLayoutDiagram(flow, design, analysis, overlay) {
  flow.heading('Circuit layout', DIAGRAM_HEIGHTS[0]);
  const maxHeight = Math.max(flow.remaining() - TABLE_START_HEIGHT, DIAGRAM_HEIGHTS[0] - 20);
  const diagrams = DIAGRAM_HEIGHTS.map((height) => {
    const box = { x: MARGIN, y: flow.y, width: flow.width, height: Math.min(height, maxHeight) };
    return frameDiagram(design, analysis, { box, bounds: circuitBounds(design), margin: DIAGRAM_MARGIN_PIXELS });
  });
  // A taller box is used only if it fits more labels.
  const diagram = diagrams.reduce((best, taller) => (taller.labelled.size > best.labelled.size ? taller : best));
  flow.add(...diagramShapes(diagram, analysis));
  flow.y += diagram.box.height + 4;
  if (diagram.isFullyLabelled) return;
  const location = overlay.parts.length > 0 ? 'enlarged parts at the end' : 'site plan overlay, on the last page';
  flow.paragraph(`Overview. Every node and run is labeled on the ${location}.`, TYPE.note);
}

function footerShapes({ width, height }, formula, pageText) {
  const top = height - 38;
  const method = `AC resistance from NEC Chapter 9, Table 9 (PVC conduit, 75 °C). ${formula}.`;
  return [
    rule(MARGIN, top - 5, width - 2 * MARGIN),
    ...textLines([method], MARGIN, top, TYPE.note),
    ...textLines([`Lotwire · ${pageText}`], width - MARGIN, top, { ...TYPE.note, align: 'end' }),
  ];
}

/** The report's pages, as shapes. `measure(text, { size, weight })` gives a width in points. */
export function layoutReport(design, analysis, measure) {
  if (analysis.verdict === 'incomplete') throw new Error(gapsOf(design, analysis)[0].message);
  const { name, circuitNumber } = design.project;
  const flow = createFlow(measure, circuitNumber ? `${name} · Circuit ${circuitNumber}` : name);
  const overlay = planOverlay(flow, design, analysis);

  setHeader(flow, design.project);
  setSummary(flow, design, analysis);
  addLayoutDiagram(flow, design, analysis, overlay);
  setTable(flow, { title: 'Segments', columns: segmentColumns(analysis, { withWorking: true }), rows: analysis.runs });

  if (flow.pages.length === 1) flow.newPage();
  const poleRuns = analysis.poles.map((pole) => analysis.runTo.get(pole.id));
  setTable(flow, { title: 'Pole schedule', columns: poleColumns(analysis), rows: poleRuns });
  setTable(flow, {
    title: 'Wire totals',
    note: TOTALS_NOTE,
    columns: totalColumns(analysis),
    rows: wireTotals(analysis),
  });
  addMethodSection(flow, design, analysis);

  setOverlay(flow, design, analysis, overlay);

  return flow.pages.map((page, index) => {
    const footer = footerShapes(page, analysis.wiring.dropFormula, `Page ${index + 1} of ${flow.pages.length}`);
    return { ...page, shapes: [...page.shapes, ...footer] };
  });
}
