/** expo-sharing. The system keeps `payloads` until they are cleared. */
export function createSharingStub() {
  const stub = {
    payloads: [],
    getSharedPayloads: () => stub.payloads,
    clearSharedPayloads() {
      stub.payloads = [];
    },
    shareAsync: jest.fn(async () => {}),
  };
  return stub;
}
