import { useFonts } from 'expo-font';

/** True once text can be drawn. A font that fails to load leaves the system's in its place. */
export function useAppFonts() {
  const [loaded, error] = useFonts({
    'Pretendard-Regular': require('./fonts/Pretendard-Regular.otf'),
    'Pretendard-SemiBold': require('./fonts/Pretendard-SemiBold.otf'),
    'Pretendard-Bold': require('./fonts/Pretendard-Bold.otf'),
    KaushanScript: require('./fonts/KaushanScript-Regular.ttf'),
  });
  return loaded || Boolean(error);
}
