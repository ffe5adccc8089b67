module.exports = ({ config }) => ({
  ...config,
  extra: { serverUrl: process.env.EXPO_PUBLIC_SERVER_URL },
})
