import { accountsApi } from '@school-safety/core/accounts';
import { signedOut } from '../../redux/persistence';
import { signedIn } from '../../redux/session-slice';
import type { AppThunk } from '../../redux/store';
import { callApi } from '../api';
import { startSession } from '../api/http-client';
import { leaveSession } from './left-sessions';
import { readTokens, writeTokens } from './token-vault';

export const signIn =
  (body: { phone: string; code: string }): AppThunk<Promise<void>> =>
  async dispatch => {
    const { accessToken, refreshToken, user } = await callApi(accountsApi.verifyCode, { body });
    await startSession({ accessToken, refreshToken });
    dispatch(signedIn(user));
  };

/** This phone can sign out without a network; ending the sessions of other phones needs one. */
export const signOut =
  ({ everywhere = false } = {}): AppThunk<Promise<void>> =>
  async dispatch => {
    try {
      await callApi(accountsApi.signOut, { body: { everywhere } });
    } catch (error) {
      if (everywhere) {
        throw error;
      }
      const tokens = await readTokens().catch(() => null);
      if (tokens) {
        leaveSession(tokens);
      }
    }
    await writeTokens(null);
    dispatch(signedOut());
  };
