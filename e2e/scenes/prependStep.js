/** Returns `scenes`, each of which runs `step(page)` before its own `prepare`. */
export function prependStep(step, scenes) {
  return scenes.map((scene) => ({
    ...scene,
    async prepare(page) {
      await step(page);
      await scene.prepare?.(page);
    },
  }));
}
