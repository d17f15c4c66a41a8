import { useCallback } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Drawing } from '../../../components/Drawing.js';
import { colors } from '../../../components/theme.js';
import { useLoaded } from '../../../components/useLoaded.js';
import { thumbnailShapes } from '../../../core/drawing/thumbnail.js';
import { readVersion } from '../../../core/versions/storedVersion.js';

const drawStored =
  (key, size) =>
  async (dispatch, getState, { repository }) =>
    thumbnailShapes(readVersion(key, await repository.readFile(key)).design, size);

/** Reads its design only once it is on screen, so a long list opens at once. */
export function Thumbnail({ versionKey, width, height }) {
  const dispatch = useDispatch();
  const draw = useCallback(
    () => dispatch(drawStored(versionKey, { width, height })),
    [dispatch, versionKey, width, height],
  );
  const { value: shapes } = useLoaded(draw);
  return (
    <View aria-hidden style={{ width, height, backgroundColor: colors.ground, borderRadius: 4 }}>
      {shapes && <Drawing shapes={shapes} width={width} height={height} />}
    </View>
  );
}
