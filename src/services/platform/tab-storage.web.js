export const tabStorage = {
  read: async (key) => sessionStorage.getItem(key),
  write: async (key, text) => sessionStorage.setItem(key, text),
};
