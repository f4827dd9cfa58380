/** expo-document-picker. The user cancels it. */
export function createDocumentPickerStub() {
  return {
    getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  };
}
