/** iOS and Android handle hardware keyboards themselves. */
export const KEYBOARD_PROPS = {}
