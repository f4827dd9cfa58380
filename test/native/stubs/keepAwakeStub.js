import { useEffect } from "react";

/** expo-keep-awake. The screen stays on while `activeTags` is not empty. */
export function createKeepAwakeStub() {
  const activeTags = new Set();
  return {
    activeTags,
    activateKeepAwakeAsync: jest.fn(async (tag) => activeTags.add(tag)),
    useKeepAwake(tag) {
      useEffect(() => {
        activeTags.add(tag);
        return () => activeTags.delete(tag);
      }, [tag]);
    },
    deactivateKeepAwake: async (tag) => activeTags.delete(tag),
    endProcess: () => activeTags.clear(),
  };
}
