import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { IconButton } from '../components/Button.js';
import { Screen } from '../components/Screen.js';
import { Tooltip } from '../components/Tooltip.js';
import { DesignList, UnsavedBanner } from '../features/designs/index.js';
import { ReconnectBanner } from '../features/sync/index.js';
import { AboutSheet } from './AboutSheet.js';

export function ProjectListScreen({ navigation }) {
  const [isAboutOpen, setAboutOpen] = useState(false);
  const open = useCallback((design) => navigation.navigate('Canvas', { design }), [navigation]);
  const actions = [
    { label: 'Sync Settings', icon: 'cloud-sync-outline', onPress: () => navigation.navigate('Sync') },
    { label: 'About', icon: 'information-outline', onPress: () => setAboutOpen(true) },
  ].map((action) => (
    <Tooltip key={action.label} text={action.label}>
      <IconButton color="white" {...action} />
    </Tooltip>
  ));
  const isFocused = useIsFocused();
  return (
    <Screen title="Lotwire" actions={actions}>
      {isFocused && <UnsavedBanner />}
      {isFocused && <ReconnectBanner isBanner />}
      <DesignList isInView={isFocused} onNew={() => navigation.navigate('New')} onOpen={open} />
      {isAboutOpen && <AboutSheet onClose={() => setAboutOpen(false)} />}
    </Screen>
  );
}
