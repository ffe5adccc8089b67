export const SERVER_URL = new URL(process.env.EXPO_PUBLIC_SERVER_URL ?? location.href).origin
