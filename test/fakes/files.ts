export function createFiles() {
  const files = {
    saved: [],
    shared: [],
    /** What the user will pick, as text or bytes; null if they cancel. */
    toPick: null,
    sweeps: 0,
    readBack: (text) => text,
    whileSharing: async () => {},

    async save(file) {
      files.saved.push(file);
      return files.readBack(file.text);
    },

    async share(file) {
      files.shared.push(file);
      await files.whileSharing();
    },

    async pick(maxBytes) {
      if (files.toPick === null) return null;
      return {
        name: 'picked',
        bytes: files.toPick.length > maxBytes ? null : new Uint8Array(Buffer.from(files.toPick)),
      };
    },

    sweep: async () => void files.sweeps++,
  };
  return files;
}
