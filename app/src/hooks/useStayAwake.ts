import { useEffect } from 'react';
import { holdBackgroundService } from '../services/location/background-service';
import { followLocation } from '../services/location/follow-location';

/**
 * Keeps the app and its location watch running behind a locked screen. Neither can start from
 * there, so a screen that leads to sharing holds them until the sharing has taken over.
 */
export function useStayAwake(wanted = true): void {
  useEffect(() => (wanted ? followLocation() : undefined), [wanted]);
  useEffect(() => (wanted ? holdBackgroundService() : undefined), [wanted]);
}
