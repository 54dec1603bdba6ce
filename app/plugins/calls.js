const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  withXcodeProject,
} = require('expo/config-plugins');

/** react-native-incall-manager looks for native resources with exactly these names. */
const TONES = ['incallmanager_ringtone.mp3', 'incallmanager_ringback.mp3'];
const NOTIFEE_SERVICE = 'app.notifee.core.ForegroundService';

async function copyTones(projectRoot, folder) {
  await mkdir(folder, { recursive: true });
  for (const name of TONES) {
    await copyFile(path.join(projectRoot, 'assets/sounds', name), path.join(folder, name));
  }
}

const androidTones = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await copyTones(projectRoot, path.join(platformProjectRoot, 'app/src/main/res/raw'));
      return mod;
    },
  ]);

const iosTones = (config) =>
  withXcodeProject(config, async (mod) => {
    const { projectRoot, platformProjectRoot, projectName } = mod.modRequest;
    await copyTones(projectRoot, path.join(platformProjectRoot, projectName));
    for (const name of TONES) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: `${projectName}/${name}`,
        groupName: projectName,
        project: mod.modResults,
        isBuildFile: true,
      });
    }
    return mod;
  });

/** Without it, iOS suspends the app, and the call, when the screen locks. */
const iosBackgroundAudio = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = [...new Set([...(mod.modResults.UIBackgroundModes ?? []), 'audio'])];
    return mod;
  });

/** Android silences the microphone of an app that is out of sight, unless a service of this type runs. */
const androidMicrophoneService = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== NOTIFEE_SERVICE),
      {
        $: {
          'android:name': NOTIFEE_SERVICE,
          'android:foregroundServiceType': 'microphone',
          'tools:replace': 'android:foregroundServiceType',
        },
      },
    ];
    return mod;
  });

const androidPermissions = (config) =>
  AndroidConfig.Permissions.withPermissions(
    config,
    ['BLUETOOTH_CONNECT', 'VIBRATE', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MICROPHONE'].map(
      (name) => `android.permission.${name}`,
    ),
  );

module.exports = (config) =>
  withPlugins(config, [
    androidTones,
    iosTones,
    iosBackgroundAudio,
    androidMicrophoneService,
    androidPermissions,
  ]);
