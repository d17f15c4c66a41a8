import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { Screen } from '../components/Screen.js';
import { showOnCanvas } from '../features/canvas/index.js';
import { UnsavedBanner, useDesignHeading } from '../features/designs/index.js';

/** A screen about the open design. With no `title`, the design's name is the title. */
export function DesignPage({ title, actions, children }) {
  const navigation = useNavigation();
  const heading = useDesignHeading();
  return (
    <Screen {...(title ? { title, subtitle: heading.title } : heading)} actions={actions} onBack={navigation.goBack}>
      <UnsavedBanner />
      {children}
    </Screen>
  );
}

/** The ways from one of a design's screens to the others. */
export function useDesignNavigation() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { params } = useRoute();
  return useMemo(
    () => ({
      onResults: () => navigation.navigate('Results', params),
      onExport: () => navigation.navigate('Export', params),
      onSetup: () => navigation.navigate('Setup', params),
      onShow(target) {
        dispatch(showOnCanvas(target));
        navigation.popTo('Canvas', params);
      },
    }),
    [navigation, dispatch, params],
  );
}
