import { Screen } from '../components/Screen.js';
import { SyncSettings } from '../features/sync/index.js';

export const SyncSettingsScreen = ({ navigation }) => (
  <Screen title="Sync Settings" onBack={navigation.goBack}>
    <SyncSettings onOpen={(design) => navigation.replace('Canvas', { design })} />
  </Screen>
);
