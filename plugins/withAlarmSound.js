// A notification can play only a sound that is a resource of the native project.
const fs = require('node:fs/promises');
const path = require('node:path');

const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

const SOUND = 'alarm.wav';

const copySound = ({ projectRoot, platformProjectRoot }, folder) =>
  fs.cp(
    path.join(projectRoot, 'assets/sounds', SOUND),
    path.join(platformProjectRoot, folder, SOUND),
  );

const withAndroidSound = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await copySound(mod.modRequest, 'app/src/main/res/raw');
      return mod;
    },
  ]);

const withIosSound = (config) =>
  withXcodeProject(config, async (mod) => {
    const { projectName } = mod.modRequest;
    await copySound(mod.modRequest, projectName);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: `${projectName}/${SOUND}`,
      groupName: projectName,
      project: mod.modResults,
      isBuildFile: true,
    });
    return mod;
  });

module.exports = (config) => withIosSound(withAndroidSound(config));
