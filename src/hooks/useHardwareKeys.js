/** A phone has only the keypad on its screen. */
export function useHardwareKeys() {}
