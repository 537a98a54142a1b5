import axios from 'axios';
import { ApiError, createResponseError, isApiResponse } from './errors';

/**
 * Returns the app's only HTTP client. Its requests resolve with the response body and reject
 * with an ApiError. Tokens stay in this closure, never in the store.
 */
export function createApiClient({
  baseUrl,
  timeoutMs,
  onServerResponse,
  onNetworkError,
  onSphereStatus,
  onTokensRefreshed,
  onSessionExpired,
}) {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    responseType: 'json',
    validateStatus: null,
    // A truncated body must fail instead of resolving as a string.
    transitional: { silentJSONParsing: false },
  });
  let currentSession = null;

  function throwNetworkError(message) {
    onNetworkError();
    throw new ApiError('network_error', message);
  }

  http.interceptors.response.use(
    response => {
      if (!isApiResponse(response)) {
        throwNetworkError(
          `The response with status ${response.status} is not from the API`,
        );
      }
      // axios does not parse an empty body, so strict JSON parsing misses this truncation.
      if (response.status === 200 && response.data === '') {
        throwNetworkError('The response with status 200 has no body');
      }
      onServerResponse(Date.parse(response.headers.date));
      if (response.status >= 400) {
        throw createResponseError(response);
      }
      return response.data;
    },
    error => {
      if (axios.isCancel(error)) {
        throw new ApiError('aborted', 'The session ended during the request');
      }
      throwNetworkError(error.message);
    },
  );

  async function sendInSession(session, { idempotencyKey, ...config }) {
    try {
      const body = await http.request({
        ...config,
        signal: session.abortController.signal,
        headers: {
          Authorization: `Bearer ${session.tokens.accessToken}`,
          'Idempotency-Key': idempotencyKey,
        },
      });
      onSphereStatus('active');
      return body;
    } catch (error) {
      if (error.code === 'sphere_suspended') {
        onSphereStatus('suspended');
      }
      throw error;
    }
  }

  async function refreshTokens(session) {
    const { accessToken, refreshToken } = await sendInSession(session, {
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken: session.tokens.refreshToken },
    });
    // Using a pair revokes the older ones, so it is stored before its first use.
    await onTokensRefreshed({ accessToken, refreshToken });
    session.tokens = { accessToken, refreshToken };
  }

  async function refreshAndResend(session, config) {
    try {
      session.pendingRefresh ??= refreshTokens(session).finally(() => {
        session.pendingRefresh = null;
      });
      await session.pendingRefresh;
      return await sendInSession(session, config);
    } catch (error) {
      if (error.status === 401 && session === currentSession) {
        await onSessionExpired();
      }
      throw error;
    }
  }

  async function sendWithRefresh(session, config) {
    const { tokens } = session;
    try {
      return await sendInSession(session, config);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      // A late 401 can outlast the replacement tokens too, so that request starts over.
      return session.tokens === tokens
        ? refreshAndResend(session, config)
        : sendWithRefresh(session, config);
    }
  }

  return {
    /**
     * Sends an authenticated request. `config` is axios's, plus an optional `idempotencyKey`.
     * A 401 causes one refresh, shared by concurrent requests.
     */
    async sendRequest(config) {
      if (!currentSession) {
        throw new ApiError('aborted', 'No user is signed in');
      }
      return sendWithRefresh(currentSession, config);
    },

    sendPublicRequest: config => http.request(config),

    startSession(tokens) {
      currentSession = {
        tokens,
        abortController: new AbortController(),
        pendingRefresh: null,
      };
    },

    /** Aborts the requests in flight and returns the session's tokens, if there was one. */
    endSession() {
      const session = currentSession;
      currentSession = null;
      session?.abortController.abort();
      return session?.tokens;
    },
  };
}
