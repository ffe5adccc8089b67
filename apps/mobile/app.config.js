/** Throws for a malformed address, so that the build fails instead of the installed app. */
function parseServerUrl(text) {
  if (!text) return undefined
  if (!/^\s*https?:\/\//i.test(text) || !URL.canParse(text))
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be a URL such as https://example.com: "${text}"`)
  return new URL(text).origin
}

module.exports = ({ config }) => ({
  ...config,
  extra: { serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL) },
})
