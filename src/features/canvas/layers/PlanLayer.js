import { memo, useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { colors } from '../../../components/theme.js';
import { useLoaded } from '../../../components/useLoaded.js';
import { planImageOf, showToast, useServices } from '../../designs/index.js';
import { layerStyle } from './Layer.js';

// Phones may decode an image only as large as its view, so the view is large whatever the sheet's size.
const VIEW_WIDTH = 2500;

export const PlanLayer = memo(function PlanLayer({ plan, camera }) {
  const dispatch = useDispatch();
  const { files } = useServices();
  const showImage = useCallback(
    async (signal) => {
      const bytes = dispatch(planImageOf(plan));
      if (!bytes) return void dispatch(showToast({ message: 'This plan’s image is missing. Import the plan again.' }));
      const { uri, release } = files.showJpeg(bytes);
      signal.addEventListener('abort', release);
      return { uri };
    },
    [dispatch, files, plan],
  );
  const { value: source } = useLoaded(showImage);

  const unitsPerPoint = plan.widthUnits / VIEW_WIDTH;
  const transform = [{ translateX: camera.x }, { translateY: camera.y }, { scale: camera.zoom * unitsPerPoint }];
  return (
    <View style={layerStyle}>
      <View testID="plan" style={[styles.sheet, { height: plan.heightUnits / unitsPerPoint, transform }]}>
        {source && (
          <Image
            source={source}
            resizeMode="stretch"
            resizeMethod="none"
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  sheet: { position: 'absolute', width: VIEW_WIDTH, transformOrigin: 'left top', backgroundColor: colors.white },
});
