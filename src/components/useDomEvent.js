import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export const IS_WEB = Platform.OS === 'web';

/** Hears a browser event that React Native has no prop for, on a view's ref or, given null, on the window. */
export function useDomEvent(ref, type, handler) {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    if (!IS_WEB) return undefined;
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    (ref ? ref.current : window).addEventListener(type, (event) => onEvent(event), options);
    return () => listening.abort();
  }, [ref, type]);
}
