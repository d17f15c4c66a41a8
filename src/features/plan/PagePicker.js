import { FlatList, StyleSheet } from 'react-native';
import { PagePicture } from '../../components/PagePicture.js';
import { Stack } from '../../components/Stack.js';
import { Tappable } from '../../components/Tappable.js';
import { Text } from '../../components/Text.js';
import { card, colors, RADIUS, useLayout } from '../../components/theme.js';

const THUMBNAIL_PIXELS = 160_000;

/** Only the pages in view are drawn: the time for one follows its drawing, not its size. */
export function PagePicker({ pdf, onChoose }) {
  const { isNarrow } = useLayout();
  const columns = isNarrow || pdf.pageCount === 2 ? 2 : 3;
  const rowHeight = isNarrow ? 150 : 200;
  return (
    <FlatList
      key={columns}
      data={Array.from({ length: pdf.pageCount }, (_, pageIndex) => ({ key: String(pageIndex), pageIndex }))}
      numColumns={columns}
      initialNumToRender={3}
      windowSize={2}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      contentContainerStyle={styles.pages}
      renderItem={({ item: { pageIndex } }) => (
        <Tappable
          label={`Page ${pageIndex + 1}`}
          onPress={() => onChoose(pageIndex)}
          style={[styles.page, { width: `${100 / columns}%`, height: rowHeight }]}
        >
          <Stack fill gap={4}>
            <PagePicture pdf={pdf} pageIndex={pageIndex} pixels={THUMBNAIL_PIXELS} style={styles.picture} />
            <Text variant="label" style={styles.number}>
              Page {pageIndex + 1}
            </Text>
          </Stack>
        </Tappable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  pages: { paddingHorizontal: 12 },
  page: { padding: 8, borderRadius: RADIUS },
  picture: { ...card, flex: 1, overflow: 'hidden', backgroundColor: colors.ground },
  number: { textAlign: 'center' },
});
