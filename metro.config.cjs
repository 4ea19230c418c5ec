// Leaves out react-native-paper's optional icon font. The app hands Paper Ionicons instead.
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.blockList.push(/@expo[\\/]vector-icons[\\/]MaterialCommunityIcons/);

module.exports = config;
