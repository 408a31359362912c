/** Calls `onChange` with what `select` gives, now and whenever that changes. */
export function watchState(store, select, onChange) {
  let seen = select(store.getState());
  const stop = store.subscribe(() => {
    const value = select(store.getState());
    if (value !== seen) {
      seen = value;
      onChange(value);
    }
  });
  onChange(seen);
  return stop;
}
