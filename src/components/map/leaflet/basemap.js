const answers = new Map();

/** A file of our own server's base map, read once. It resolves to null when out of reach, and is asked for again. */
export const readBasemap = (path) => {
  if (!answers.has(path)) {
    const answer = fetch(`/basemap/${path}`)
      .then((response) => (response.ok ? response.json() : Promise.reject()))
      .catch(() => (answers.delete(path), null));
    answers.set(path, answer);
  }
  return answers.get(path);
};
