/** On iOS and Android, the system moves the screen reader's focus. */
export function useFocusRestore(): void {}
