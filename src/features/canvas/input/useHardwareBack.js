import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { cancelTool, selectTools } from '../toolsSlice.js';

/** Android's Back button closes the open editor or cancels the active tool before it leaves the screen. */
export function useHardwareBack(isActive) {
  const dispatch = useDispatch();
  const canCancel = useSelector((state) => {
    const { tool, selection } = selectTools(state);
    return tool !== 'select' || Boolean(selection);
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isActive || !canCancel) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dispatch(cancelTool());
      return true;
    });
    return () => subscription.remove();
  }, [dispatch, isActive, canCancel]);
}
