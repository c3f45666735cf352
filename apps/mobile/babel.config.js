const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      test: filename => filename === path.join(__dirname, 'index.js'),
      plugins: [
        [
          'module:react-native-dotenv',
          {
            path: path.join(__dirname, '.env'),
            allowlist: ['API_BASE_URL'],
            allowUndefined: false,
            quiet: true,
          },
        ],
      ],
    },
  ],
};
