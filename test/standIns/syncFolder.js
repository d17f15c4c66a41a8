/** A sync folder that is already chosen, over any store. */
export const syncFolderOver = (store) => ({
  isSupported: true,
  choose: async () => {},
  reconnect: async () => {},
  status: async () => ({ name: 'Folder in memory', isConnected: true }),
  open: async () => store,
});
