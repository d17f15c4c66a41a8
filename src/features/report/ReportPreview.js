import { useCallback } from 'react';
import { FlatList, PixelRatio, StyleSheet } from 'react-native';
import { Busy } from '../../components/Busy.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagePicture } from '../../components/PagePicture.js';
import { usePageStyle } from '../../components/Screen.js';
import { colors, SHADOW } from '../../components/theme.js';
import { useLoaded } from '../../components/useLoaded.js';
import { useServices } from '../designs/index.js';

export const PREVIEW_WIDTH = 880;

/** The pages of the real PDF, drawn as they scroll into view. */
export function ReportPreview({ report: { file, pageSizes } }) {
  const { pdfRenderer } = useServices();
  const pageStyle = usePageStyle(PREVIEW_WIDTH);
  const open = useCallback(
    async (signal) => {
      const opened = await pdfRenderer.open(file.bytes);
      if (signal.aborted) await opened.close();
      else signal.addEventListener('abort', opened.close);
      return opened;
    },
    [pdfRenderer, file],
  );
  const { value: pdf, error } = useLoaded(open);

  if (error)
    return (
      <EmptyState
        icon="file-hidden"
        title="No preview"
        message="The pages can’t be shown here, but the report is ready below."
      />
    );
  if (!pdf) return <Busy label="Drawing the preview…" />;
  return (
    <FlatList
      tabIndex={0}
      data={pageSizes}
      initialNumToRender={2}
      windowSize={5}
      style={styles.desk}
      contentContainerStyle={pageStyle}
      renderItem={({ item: { width, height }, index }) => (
        <PagePicture
          pdf={pdf}
          pageIndex={index}
          pixels={PixelRatio.get() > 1 ? 3_000_000 : 2_000_000}
          label={`Report page ${index + 1} of ${pageSizes.length}`}
          style={{ aspectRatio: width / height, boxShadow: SHADOW }}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ desk: { backgroundColor: colors.desk } });
