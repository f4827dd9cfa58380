import { Platform } from "react-native";
import { create } from "zustand";

// Each parameter's values, default first. The dev menu lists every row.
export const FAKE_STATE_VALUES = {
  seed: ["none", "demo", "10000"],
  load: [
    "none",
    "tasks",
    "smallCanvas",
    "largeCanvas",
    "hugeCanvas",
    "conflict",
    "extremes",
  ],
  display: ["standard", "largeContrast", "lowStimulation"],
  database: ["ok", "unopenable", "full", "damaged"],
  repair: ["ok", "slow", "full", "failing"],
  speech: [
    "available",
    "denied",
    "unsupported",
    "interrupted",
    "missingModel",
    "deferredDownload",
    "failingDownload",
  ],
  ai: ["available", "unavailable", "slow", "failing"],
  sync: [
    "ok",
    "slow",
    "unreachable",
    "signedOut",
    "full",
    "rateLimited",
    "forbidden",
    "otherAccount",
    "htmlResponses",
    "partialListing",
  ],
  cloud: ["iCloud", "drive"],
  calendar: ["available", "denied", "revoked", "failing"],
  notifications: ["available", "denied", "inexact"],
};

function isValidValue(name, value) {
  const isNoteCount = name === "seed" && /^\d+$/.test(value);
  return isNoteCount || FAKE_STATE_VALUES[name].includes(value);
}

function parseFakeStates(queryString) {
  const query = new URLSearchParams(queryString);
  return Object.fromEntries(
    Object.entries(FAKE_STATE_VALUES).map(([name, values]) => {
      const value = query.get(name) ?? values[0];
      if (!isValidValue(name, value)) {
        throw new Error(
          `Query parameter ${name} is "${value}"; expected one of: ${values.join(", ")}`,
        );
      }
      return [name, value];
    }),
  );
}

export const useFakeStates = create(() =>
  parseFakeStates(Platform.OS === "web" ? window.location.search : ""),
);

export function getFakeState(name) {
  return useFakeStates.getState()[name];
}

export function setFakeState(name, value) {
  useFakeStates.setState({ [name]: value });
}
