/** A function that calls `load` when first needed. Every caller shares that load, and one that failed is tried again. */
export const loadedOnce = (load) => {
  let loading = null;
  return () =>
    (loading ??= load().catch((error) => {
      loading = null;
      throw error;
    }));
};
