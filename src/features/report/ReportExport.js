import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Busy } from '../../components/Busy.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Notice } from '../../components/Notice.js';
import { BottomBar } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useLayout } from '../../components/theme.js';
import { gapsOf } from '../../core/electrical/problems.js';
import { countOf, listNames } from '../../utils/text.js';
import { ProblemList, reportingFailure, selectAnalysis, selectDesign, useServices } from '../designs/index.js';
import { PREVIEW_WIDTH, ReportPreview } from './ReportPreview.js';
import { useReport } from './useReport.js';

const nameOf = (character) =>
  `${character} (U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')})`;

/** With no `report`, its buttons are disabled. */
function ExportBar({ report }) {
  const dispatch = useDispatch();
  const { files } = useServices();
  const { isNarrow } = useLayout();
  const sending = (what, send) => () => dispatch(reportingFailure(`${what} the report`, () => send(report.file)));
  return (
    <BottomBar style={{ maxWidth: PREVIEW_WIDTH - 16 }}>
      <Stack fill>
        {report && !isNarrow && (
          <Text variant="strong" numberOfLines={1}>
            {report.file.name}
          </Text>
        )}
        {report && (
          <Text variant="small" color="muted">
            {countOf(report.pageSizes.length, 'page')} · US Letter
          </Text>
        )}
      </Stack>
      <Button
        label="Print"
        icon={isNarrow ? undefined : 'printer-outline'}
        disabled={!report}
        onPress={sending('print', files.print)}
      />
      <Button
        kind="primary"
        label={files.deliverLabel}
        icon="file-export-outline"
        disabled={!report}
        onPress={sending('export', files.deliver)}
      />
    </BottomBar>
  );
}

function WrittenReport({ onRetry }) {
  const { report, error, progress } = useReport();
  return (
    <>
      {report?.missingCharacters.length > 0 && (
        <Notice
          role="alert"
          tone="warning"
          message={`The report’s font lacks ${listNames(report.missingCharacters.map(nameOf), 24)}. Each prints as \ufffd until you reword it.`}
          isBanner
        />
      )}
      {report && <ReportPreview report={report} />}
      {error && (
        <EmptyState
          icon="file-alert-outline"
          title="The report could not be written"
          message={error.message}
          actions={[{ label: 'Retry', onPress: onRetry }]}
        />
      )}
      {!report && !error && <Busy label={progress} />}
      <ExportBar report={report} />
    </>
  );
}

export function ReportExport({ onShow }) {
  const design = useSelector(selectDesign);
  const analysis = useSelector(selectAnalysis);
  const [attempt, setAttempt] = useState(0);
  if (analysis.verdict !== 'incomplete') return <WrittenReport key={attempt} onRetry={() => setAttempt(attempt + 1)} />;
  return (
    <>
      <EmptyState
        icon="file-cancel-outline"
        title="Export is blocked"
        message="The design is incomplete. Tap a reason to go to it."
      >
        <Stack style={styles.reasons}>
          <ProblemList problems={gapsOf(design, analysis)} onShow={onShow} />
        </Stack>
      </EmptyState>
      <ExportBar />
    </>
  );
}

const styles = StyleSheet.create({ reasons: { width: '100%', maxWidth: 520 } });
