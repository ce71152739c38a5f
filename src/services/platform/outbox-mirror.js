import { Directory, File, Paths } from 'expo-file-system';

const folder = () => {
  const directory = new Directory(Paths.document, 'outbox');
  directory.create({ idempotent: true });
  return directory;
};

/** A second copy of the outbox, a file for each entry, because both systems wipe app storage that fails to open. */
export const outboxMirror = {
  readAll: async () =>
    Promise.all(
      folder()
        .list()
        .map((file) => file.text()),
    ),
  write: async (name, text) => {
    const file = new File(folder(), name);
    file.create({ overwrite: true });
    file.write(text);
  },
  remove: async (names) =>
    names.map((name) => new File(folder(), name)).forEach((file) => file.exists && file.delete()),
};
