export const STACK_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_right',
  // From iOS 26 any swipe to the right goes back, which would take over "swipe to confirm".
  fullScreenGestureEnabled: false,
} as const;
