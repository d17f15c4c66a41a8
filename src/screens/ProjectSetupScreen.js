import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Dialog } from '../components/Dialog.js';
import { Screen } from '../components/Screen.js';
import { ProjectForm, useProjectForm } from '../features/designs/index.js';
import { DesignGate } from './DesignGate.js';

function Setup({ isNew }) {
  const navigation = useNavigation();
  const form = useProjectForm(isNew);
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(form.hasUnsavedChanges, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (form.saved?.address) navigation.replace('Canvas', { design: form.saved.address });
    else if (form.saved) navigation.goBack();
  }, [navigation, form.saved]);

  return (
    <Screen title="Project Setup" onBack={navigation.goBack}>
      <ProjectForm form={form} />
      {leaving && (
        <Dialog
          title="Discard your changes?"
          message="What you entered here hasn’t been saved."
          closeLabel="Keep editing"
          actions={[{ label: 'Discard', kind: 'destructive', onPress: () => navigation.dispatch(leaving) }]}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}

export const NewProjectScreen = () => <Setup isNew />;

export const ProjectSetupScreen = () => (
  <DesignGate>
    <Setup />
  </DesignGate>
);
