import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while another screen or app is in front. On iOS a system prompt is `inactive` and keeps the camera. */
export function useIsCameraActive(): boolean {
  const isFocused = useIsFocused();
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInBackground(state === 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isFocused && !isInBackground;
}
