import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { ToastHost } from '../components/feedback/ToastHost';
import { useAppliedLanguage } from '../hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { endLeftSessions } from '../services/auth/left-sessions';
import { hideSplash } from '../services/device/splash';
import { refetchOnReturn } from '../services/network/refetch-on-return';
import { useTheme } from '../themes';
import { navigationRef } from './navigation-ref';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator() {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(state => state.session.user?.id);
  const { mode, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DarkTheme,
      dark: mode === 'dark',
      colors: { ...DarkTheme.colors, background: colors.page },
    }),
    [mode, colors],
  );
  useAppliedLanguage();
  useEffect(() => refetchOnReturn(dispatch), [dispatch]);
  useEffect(endLeftSessions, []);

  return (
    <>
      <NavigationContainer
        key={userId}
        ref={navigationRef}
        theme={theme}
        documentTitle={{ enabled: false }}
        onReady={hideSplash}
      >
        {userId ? <SignedInNavigator /> : <SignedOutNavigator />}
      </NavigationContainer>
      <ToastHost />
    </>
  );
}
