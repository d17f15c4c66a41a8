import { useState } from 'react';
import { Button } from '../components/Button.js';
import { Results, SizeWiresDialog } from '../features/results/index.js';
import { DesignGate } from './DesignGate.js';
import { DesignPage, useDesignNavigation } from './DesignPage.js';

export function ResultsScreen() {
  const { onShow, onExport } = useDesignNavigation();
  const [isSizing, setSizing] = useState(false);
  const exportButton = (
    <Button kind="primary" label="Export" icon="file-export-outline" onPress={onExport} style={{ marginRight: 8 }} />
  );
  return (
    <DesignGate>
      <DesignPage title="Results" actions={exportButton}>
        <Results onShow={onShow} onSizeWires={() => setSizing(true)} />
        {isSizing && <SizeWiresDialog onShow={onShow} onClose={() => setSizing(false)} />}
      </DesignPage>
    </DesignGate>
  );
}
