import { SyncStoreError } from "../../domain/sync/SyncStoreError";
import { withTimeout } from "../../utils/withTimeout";

const DRIVE_SCOPE = "https://www.googleapis.com/auth/drive.appdata";
// `getTokens` has no error code for missing consent, only these messages.
const CONSENT_ERROR_PATTERN = /recovery|requires a user/;

const hasDriveScope = (user) => Boolean(user?.scopes.includes(DRIVE_SCOPE));

function toStoreError(error) {
  if (error instanceof SyncStoreError) return error;
  return new SyncStoreError(
    CONSENT_ERROR_PATTERN.test(error.message) ? "signedOut" : "unreachable",
    `Google sign-in call failed: ${error.code ?? error.name}`,
    error,
  );
}

/**
 * Provides credentials, `{ accountId, email, accessToken }`, from `googleSignin`
 * (`GoogleSignin`). Concurrent callers share one native call, because the
 * library rejects a call that another one overlaps.
 */
export function createGoogleTokenProvider({
  googleSignin,
  timeoutMs = 30_000,
}) {
  let credentialsPromise = null;
  let currentCredentials = null;
  // Blocks `getTokens` until `signIn`, because it can open a consent screen.
  let isSignInRequired = false;

  const configure = () => googleSignin.configure({ scopes: [DRIVE_SCOPE] });

  function clearCredentials() {
    credentialsPromise = null;
    currentCredentials = null;
  }

  function requireSignIn() {
    clearCredentials();
    isSignInRequired = true;
  }

  async function fetchCredentials(expiredToken) {
    configure();
    if (expiredToken) await googleSignin.clearCachedAccessToken(expiredToken);
    const { data: user } = await googleSignin.signInSilently();
    if (!hasDriveScope(user))
      throw new SyncStoreError("signedOut", `No account grants ${DRIVE_SCOPE}`);
    const { accessToken } = await googleSignin.getTokens();
    return { accountId: user.user.id, email: user.user.email, accessToken };
  }

  async function loadCredentials(expiredToken) {
    try {
      currentCredentials = await withTimeout(
        fetchCredentials(expiredToken),
        timeoutMs,
      );
      return currentCredentials;
    } catch (error) {
      const storeError = toStoreError(error);
      if (storeError.reason === "signedOut") requireSignIn();
      else clearCredentials();
      throw storeError;
    }
  }

  async function getCredentials() {
    if (isSignInRequired)
      throw new SyncStoreError("signedOut", "Google sign-in is required");
    credentialsPromise ??= loadCredentials();
    return credentialsPromise;
  }

  return {
    getCredentials,
    requireSignIn,

    /** Replaces `expiredCredentials`, unless another caller already has. */
    refreshCredentials(expiredCredentials) {
      if (currentCredentials === expiredCredentials) {
        currentCredentials = null;
        credentialsPromise = loadCredentials(expiredCredentials.accessToken);
      }
      return getCredentials();
    },

    isSignedIn: () =>
      !isSignInRequired && hasDriveScope(googleSignin.getCurrentUser()),

    /** Shows the account picker, and returns whether the user granted the scope. */
    async signIn() {
      try {
        configure();
        await googleSignin.hasPlayServices({
          showPlayServicesUpdateDialog: true,
        });
        requireSignIn();
        // Otherwise `signIn` returns the cached account without asking again.
        await googleSignin.signOut();
        const { data: user } = await googleSignin.signIn();
        clearCredentials();
        isSignInRequired = !hasDriveScope(user);
        return !isSignInRequired;
      } catch (error) {
        if (error.code === "PLAY_SERVICES_NOT_AVAILABLE") return false;
        throw toStoreError(error);
      }
    },
  };
}
