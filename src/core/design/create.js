import { GRID_SHEET } from '../geometry/sheet.js';
import { MAX_NAME_LENGTH } from './limits.js';

export const DEFAULT_PROJECT = {
  name: '',
  company: '',
  circuitNumber: '',
  systemVoltage: 277,
  wiring: 'single',
  breakerAmps: null,
  defaultMaterial: 'Cu',
  defaultAwg: '12',
  defaultAllowanceFt: 0,
  feetPerUnit: null,
};

export const NODE_TYPE_NAMES = { source: 'Source', pole: 'Pole', jbox: 'Junction box' };

/** A pole's load is unknown until someone enters it. Other nodes have none. */
export const startingLoad = (type) =>
  type === 'pole' ? { loadVA: null, fixtureCount: 1, leg: null } : { loadVA: 0, fixtureCount: 0, leg: null };

export const createNode = (id, type, label, { x, y }) => ({ id, type, label, x, y, ...startingLoad(type) });

export const createSegment = (project, id, fromNodeId, toNodeId) => ({
  id,
  fromNodeId,
  toNodeId,
  material: project.defaultMaterial,
  awg: project.defaultAwg,
  bends: [],
  overrideLengthFt: null,
  allowanceFt: project.defaultAllowanceFt,
});

/** A design is { project, plan, nodes, segments }. It is never changed in place. */
export const createDesign = (project, sourceId) => ({
  project: { ...DEFAULT_PROJECT, ...project },
  plan: null,
  nodes: [createNode(sourceId, 'source', 'Source', { x: GRID_SHEET.width / 2, y: GRID_SHEET.height / 2 })],
  segments: [],
});

export const withProject = (design, changes) => ({ ...design, project: { ...design.project, ...changes } });

/** The same plan, scale, header and source, with nothing wired. */
export const nextCircuitOn = (design, changes) => ({
  ...withProject(design, changes),
  nodes: design.nodes.filter((node) => node.type === 'source'),
  segments: [],
});

/** "Name (note)", shortened if it would pass the limit on names. */
export const nameWithNote = (name, note) => `${name.slice(0, MAX_NAME_LENGTH - note.length - 3)} (${note})`;
