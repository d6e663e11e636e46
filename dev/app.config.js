const { expo } = require("../mobile/app.json");

module.exports = {
  ...expo,
  ios: {
    ...expo.ios,
    bundleIdentifier: `${expo.ios.bundleIdentifier}.dev`,
    infoPlist: {
      NSLocalNetworkUsageDescription: "Hatchport connects to the development stack on your computer.",
    },
  },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
  plugins: [...expo.plugins, "@config-plugins/react-native-webrtc"],
};
