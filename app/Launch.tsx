import { useEffect, useState, type ComponentType } from 'react';
import { AppState } from 'react-native';
import { FailurePage } from './src/components/feedback/FailurePage';
import { unlockStores } from './src/services/storage/stores';

// The app's modules read storage as they load, so they load only once it is unlocked.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadApp = (): ComponentType => require('./App').App;

/** The phone's root. The splash covers it until the app or the failure is drawn. */
export function Launch() {
  const [state, setState] = useState<'unlocking' | 'locked' | 'open'>('unlocking');
  const unlock = () => setState('unlocking');

  useEffect(() => {
    if (state === 'unlocking') {
      unlockStores().then(
        () => setState('open'),
        () => setState('locked'),
      );
    } else if (state === 'locked') {
      const listener = AppState.addEventListener('change', next => next === 'active' && unlock());
      return () => listener.remove();
    }
  }, [state]);

  if (state === 'open') {
    const App = loadApp();
    return <App />;
  }
  return state === 'locked' ? <FailurePage failure="locked" onRetry={unlock} /> : null;
}
