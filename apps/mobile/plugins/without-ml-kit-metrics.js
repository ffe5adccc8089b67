const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

const removal = (name) => ({
  $: { 'android:name': `com.google.android.datatransport.runtime.${name}`, 'tools:node': 'remove' },
})

/**
 * On Android, expo-camera reads QR codes with ML Kit, which reports its use to Google and has no
 * setting against that. This takes the parts that send the reports out of the manifest.
 */
module.exports = (config) =>
  withAndroidManifest(config, (modded) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modded.modResults)
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)
    for (const [tag, name] of [
      ['service', 'backends.TransportBackendDiscovery'],
      ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
      ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
    ]) {
      // A second prebuild starts from the first one's manifest.
      const others = (application[tag] ?? []).filter(({ $ }) => !$['android:name'].endsWith(name))
      application[tag] = [...others, removal(name)]
    }
    return modded
  })
