import { useWindowDimensions } from 'react-native';

/** Whether the phone's text is so large that things side by side should stack. */
export const useLargeText = (): boolean => useWindowDimensions().fontScale > 1.3;
