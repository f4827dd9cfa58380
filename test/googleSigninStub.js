import { createDriveStore } from "../src/services/sync/createDriveStore";
import { createGoogleTokenProvider } from "../src/services/sync/createGoogleTokenProvider";

/** `GoogleSignin` on Android, with tokens from `drive` (see driveServer.js). */
export function createGoogleSigninStub(drive) {
  const tokenByAccountId = new Map();
  const stub = {
    accountId: "account-1",
    /** The account that the user picks in the sign-in UI; null cancels it. */
    selectedAccountId: "account-1",
    grantedScopes: ["https://www.googleapis.com/auth/drive.appdata"],
    configure() {},
    hasPlayServices: async () => true,
    getCurrentUser: () =>
      stub.accountId && {
        user: { id: stub.accountId, email: `${stub.accountId}@example.com` },
        scopes: stub.grantedScopes,
      },
    async signIn() {
      // Play services shows no picker while it has a cached account.
      stub.accountId ??= stub.selectedAccountId;
      if (!stub.accountId) return { type: "cancelled", data: null };
      return { type: "success", data: stub.getCurrentUser() };
    },
    signInSilently: async () => ({
      type: stub.accountId ? "success" : "noSavedCredentialFound",
      data: stub.getCurrentUser(),
    }),
    async signOut() {
      stub.accountId = null;
    },
    // Play services returns its cached token even after the token has expired.
    async getTokens() {
      if (!tokenByAccountId.has(stub.accountId))
        tokenByAccountId.set(stub.accountId, drive.issueToken(stub.accountId));
      return { accessToken: tokenByAccountId.get(stub.accountId) };
    },
    async clearCachedAccessToken(token) {
      if (tokenByAccountId.get(stub.accountId) === token)
        tokenByAccountId.delete(stub.accountId);
    },
  };
  return stub;
}

/** The real Drive store, connected to `drive`, with three immediate retries. */
export function createLoopbackDriveStore(
  drive,
  { googleSignin = createGoogleSigninStub(drive), ...clientOptions } = {},
) {
  return createDriveStore({
    tokenProvider: createGoogleTokenProvider({ googleSignin }),
    fetch,
    baseUrl: drive.baseUrl,
    retryDelaysMs: [0, 0, 0],
    ...clientOptions,
  });
}
