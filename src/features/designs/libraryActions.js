// What can be done with whole designs. Those that make one resolve to its address.
import { createDesign, nameWithNote, nextCircuitOn, withProject } from '../../core/design/create.js';
import { sampleLot } from '../../core/design/sampleLot.js';
import { dayOf } from '../../utils/dates.js';
import samplePlan from '../../../assets/sample-plan.jpg';
import { reportingFailure } from './toastSlice.js';

export const openDesign = (address) =>
  reportingFailure('open the design', (dispatch, getState, { workspace }) => workspace.open(address));

export const closeDesign =
  (address) =>
  (dispatch, getState, { workspace }) =>
    workspace.close(address);

export const retrySaves =
  () =>
  (dispatch, getState, { workspace }) =>
    Promise.all(workspace.failed().map(({ flush }) => flush()));

/** The open design's plan, as JPEG bytes, or null if its image is missing. */
export const planImageOf =
  (plan) =>
  (dispatch, getState, { workspace }) =>
    workspace.current()?.writer.imageOf({ plan }) ?? null;

/** Returns the fields that tie a new plan to its image. */
export const holdPlanImage =
  (bytes) =>
  (dispatch, getState, { workspace }) =>
    workspace.current().writer.holdImage(bytes);

export const addProject =
  (project) =>
  (dispatch, getState, { workspace, services }) =>
    workspace.add(createDesign(project, services.newId()));

export const addSampleLot = () =>
  reportingFailure('open the sample lot', async (dispatch, getState, { workspace, services }) =>
    workspace.add(sampleLot(dayOf(new Date(services.now()))), await services.files.readBundled(samplePlan)),
  );

export const addCircuitOnPlan =
  (circuitNumber) =>
  (dispatch, getState, { workspace }) => {
    const { design, writer } = workspace.current();
    return workspace.add(nextCircuitOn(design(), { circuitNumber }), writer.imageOf(design()));
  };

const withStored = (what, address, work) =>
  reportingFailure(`${what} the design`, async (dispatch, getState, extra) => {
    const opened = await extra.repository.open(address);
    return opened && work(opened, extra);
  });

export const duplicateDesign = (address) =>
  withStored('duplicate', address, ({ design, writer }, { workspace }) =>
    workspace.add(withProject(design, { name: nameWithNote(design.project.name, 'copy') }), writer.imageOf(design)),
  );

export const renameDesign = (address, name) =>
  withStored('rename', address, ({ design, writer }, { repository }) =>
    repository.save(writer.nextVersion(withProject(design, { name }))),
  );

export const deleteDesign = (address) =>
  withStored('delete', address, ({ writer }, { repository }) => repository.save(writer.nextVersion(null)));

export const deleteUnreadable = (key) =>
  reportingFailure('delete the file', (dispatch, getState, { repository }) => repository.removeUnreadable(key));
