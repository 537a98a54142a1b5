/** Awaits `beforeWrite()` ahead of each write to `collection`. Returns a function that undoes this. */
export function interceptWrites(
  { platform: { storage } },
  collection,
  beforeWrite,
) {
  const { setMany } = storage;
  storage.setMany = async entries => {
    if (Object.keys(entries).some(key => key.includes(`/${collection}/`))) {
      await beforeWrite();
    }
    return setMany(entries);
  };
  return () => Object.assign(storage, { setMany });
}

export const rejectWrite = () => Promise.reject(new Error('SQLITE_FULL'));
