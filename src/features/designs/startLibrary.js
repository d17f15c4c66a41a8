import { libraryChanged } from './librarySlice.js';
import { reportingFailure } from './toastSlice.js';

const recoverClosedTabs = async (dispatch, getState, { repository, services }) => {
  const { tabs } = services.lifecycle;
  for (const copy of tabs?.rescueCopies() ?? []) {
    await repository.recover(copy);
    tabs.dropRescueCopy(copy.key);
  }
};

export const readLibrary =
  () =>
  async (dispatch, getState, { repository }) => {
    await dispatch(reportingFailure('store the last edits from a closed tab yet', recoverClosedTabs));
    try {
      await repository.refresh();
      dispatch(libraryChanged({ status: 'ready' }));
      await repository.keepIndex();
    } catch {
      dispatch(libraryChanged({ status: 'failed' }));
    }
  };

/** Lists the stored designs, and keeps the list current as this tab, other tabs and sync change them. */
export const startLibrary =
  () =>
  (dispatch, getState, { repository, services }) => {
    const { tabs } = services.lifecycle;
    repository.subscribe((change) => {
      const { designs, unreadable } = repository.contents();
      dispatch(libraryChanged({ designs, unreadable }));
      if (change !== 'refreshed') tabs?.announceChange();
    });
    tabs?.onChange(() => repository.refresh());
    return dispatch(readLibrary());
  };
