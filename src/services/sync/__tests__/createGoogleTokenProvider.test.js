import { createGoogleSigninStub } from "../../../../test/googleSigninStub";
import { createGoogleTokenProvider } from "../createGoogleTokenProvider";

let googleSignin;
let provider;

beforeEach(() => {
  googleSignin = createGoogleSigninStub({ issueToken: () => "token" });
  provider = createGoogleTokenProvider({ googleSignin });
});

test("makes no native call when created", () => {
  expect(() => createGoogleTokenProvider({ googleSignin: null })).not.toThrow();
});

test("requests only the drive.appdata scope", async () => {
  jest.spyOn(googleSignin, "configure");

  await provider.signIn();

  expect(googleSignin.configure).toHaveBeenCalledWith({
    scopes: ["https://www.googleapis.com/auth/drive.appdata"],
  });
});

test("is not signed in when the user declines the scope", async () => {
  googleSignin.grantedScopes = [];

  expect(await provider.signIn()).toBe(false);
});

test("is not signed in without Play services", async () => {
  googleSignin.hasPlayServices = () =>
    Promise.reject({ code: "PLAY_SERVICES_NOT_AVAILABLE" });

  expect(await provider.signIn()).toBe(false);
});

test("requests a token again after a network error", async () => {
  jest
    .spyOn(googleSignin, "getTokens")
    .mockRejectedValueOnce(new Error("NetworkError"));
  await expect(provider.getCredentials()).rejects.toMatchObject({
    reason: "unreachable",
  });

  expect(await provider.getCredentials()).toEqual({
    accountId: "account-1",
    email: "account-1@example.com",
    accessToken: "token",
  });
});

test("does not request a token again after the user refuses consent", async () => {
  jest
    .spyOn(googleSignin, "getTokens")
    .mockRejectedValue(
      new Error(
        "Failed authentication recovery attempt, probably user-rejected.",
      ),
    );

  await expect(provider.getCredentials()).rejects.toMatchObject({
    reason: "signedOut",
  });
  await expect(provider.getCredentials()).rejects.toMatchObject({
    reason: "signedOut",
  });

  expect(googleSignin.getTokens).toHaveBeenCalledTimes(1);
});

test("signs in to the selected account although another is cached", async () => {
  googleSignin.selectedAccountId = "account-2";

  await provider.signIn();

  expect((await provider.getCredentials()).accountId).toBe("account-2");
});

test("is signed out after the account picker is cancelled", async () => {
  googleSignin.selectedAccountId = null;

  await provider.signIn();

  expect(provider.isSignedIn()).toBe(false);
});
