import { createNavigationContainerRef } from '@react-navigation/native';
import type { Routes } from '../types/navigation';

/** For navigating from outside a screen, as notices and background tasks do. */
export const navigationRef = createNavigationContainerRef<Routes>();
