module.exports = function configureBabel(api) {
  api.cache(true)
  return {
    // nativewind/babel already applies the worklets plugin, which must run only once.
    presets: [
      ['babel-preset-expo', { jsxImportSource: 'nativewind', worklets: false, reanimated: false }],
      'nativewind/babel',
    ],
    env: { production: { plugins: ['react-native-paper/babel'] } },
  }
}
