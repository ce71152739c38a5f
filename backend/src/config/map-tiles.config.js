const EXAMPLE = 'https://tiles.example.com/{z}/{x}/{y}.png';

/** The operator's own tile server, if any. `source` is what the content security policy has to allow. */
export const readMapTiles = ({ MAP_TILE_URL: url, MAP_TILE_CREDIT: credit }) => {
  if (!url) return null;
  const [, scheme, subdomains, host, path] = /^(https?:\/\/)(\{s\}\.)?([\w.-]+(?::\d+)?)(\/\S*)$/.exec(url) ?? [];
  const isTemplate = path && [/\{z\}/, /\{x\}/, /\{-?y\}/].every((part) => part.test(path));
  if (!isTemplate || /[{}]/.test(path.replace(/\{([zxr]|-?y)\}/g, ''))) {
    throw new Error(`MAP_TILE_URL must look like ${EXAMPLE}.`);
  }
  return { url, credit, source: `${scheme}${subdomains ? '*.' : ''}${host}` };
};
