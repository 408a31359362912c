export function createHealth({speech}) {
  function readHealth() {
    const {state, progress} = speech.status();
    return {
      speech: state,
      speechProgress: state === 'loading' ? progress : undefined,
    };
  }
  return {handlers: {readHealth}};
}
