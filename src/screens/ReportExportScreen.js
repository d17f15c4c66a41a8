import { ReportExport } from '../features/report/index.js';
import { DesignGate } from './DesignGate.js';
import { DesignPage, useDesignNavigation } from './DesignPage.js';

export function ReportExportScreen() {
  const { onShow } = useDesignNavigation();
  return (
    <DesignGate>
      <DesignPage title="Report Export">
        <ReportExport onShow={onShow} />
      </DesignPage>
    </DesignGate>
  );
}
