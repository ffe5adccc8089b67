/** A phone or tablet uses the on-screen pad only. */
export function useHardwareKeys(_onKey: (key: string) => void): void {}
