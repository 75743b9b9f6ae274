module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Paper's own plugin leaves the components that we do not use out of the bundle.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
