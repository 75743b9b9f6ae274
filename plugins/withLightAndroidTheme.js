const { withAndroidStyles } = require('expo/config-plugins');

// The template's theme follows the system, which would put dark native pickers on light screens.
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    const theme = mod.modResults.resources.style.find(({ $ }) => $.name === 'AppTheme');
    theme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    return mod;
  });
