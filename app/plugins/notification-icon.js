const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Without an icon of its own, Android shows the launcher's as a blank shape. 96 pixels is 24 dp at this density. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const { projectRoot, platformProjectRoot } = project.modRequest;
      await cp(
        join(projectRoot, 'assets/notification-icon.png'),
        join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return project;
    },
  ]);
