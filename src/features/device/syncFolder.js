// The folder that the user chose for sync. Android keeps the grant; on iOS it ends when the app does.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory } from 'expo-file-system';
import { createDirectoryStore, entriesOf } from './directoryStore.js';

const CHOICE_KEY = 'lotwire.syncFolder';

async function chosenDirectory() {
  const uri = await AsyncStorage.getItem(CHOICE_KEY);
  return uri && new Directory(uri);
}

async function choose() {
  try {
    const { uri } = await Directory.pickDirectoryAsync((await chosenDirectory())?.uri);
    await AsyncStorage.setItem(CHOICE_KEY, uri);
  } catch (error) {
    if (!/cancel/i.test(error.message)) throw error;
  }
}

export const syncFolder = {
  isSupported: true,
  choose,
  reconnect: choose,

  /** { name, isConnected }, or null if none was chosen. */
  async status() {
    const directory = await chosenDirectory();
    return directory && { name: directory.name.split(':').at(-1), isConnected: directory.exists };
  },

  /** A store over the subfolder with this name. */
  async open(name) {
    const directory = await chosenDirectory();
    return createDirectoryStore(entriesOf(directory).get(name) ?? directory.createDirectory(name));
  },
};
