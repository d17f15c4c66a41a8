import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { Busy } from '../components/Busy.js';
import { EmptyState } from '../components/EmptyState.js';
import { Screen } from '../components/Screen.js';
import { useDesignHeading, useOpenDesign } from '../features/designs/index.js';

function WindowTitle() {
  const navigation = useNavigation();
  const { title } = useDesignHeading();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return null;
}

/** Shows its children once the design that the route names is open. */
export function DesignGate({ children }) {
  const navigation = useNavigation();
  const { design } = useRoute().params;
  const { status, currentAddress } = useOpenDesign(design);
  useEffect(() => {
    if (currentAddress !== design) navigation.setParams({ design: currentAddress });
  }, [navigation, design, currentAddress]);

  if (status === 'open') {
    return (
      <>
        <WindowTitle />
        {children}
      </>
    );
  }
  const toList = () => navigation.popToTop();
  return (
    <Screen title="Lotwire" onBack={toList}>
      {status === 'gone' ? (
        <EmptyState
          icon="file-question-outline"
          title="This design isn’t here"
          message="It was deleted, or it is on another device and hasn’t synced yet."
          actions={[{ label: 'See all designs', kind: 'primary', onPress: toList }]}
        />
      ) : (
        <Busy label="Opening the design…" />
      )}
    </Screen>
  );
}
