const readBuildSettings = require('./build.config.cjs')

const inlineSettings = ({ types }, settings) => ({
  visitor: {
    MemberExpression(path) {
      const name = path.node.property.name
      if (
        Object.hasOwn(settings, name) &&
        path.matchesPattern(`process.env.${name}`)
      )
        path.replaceWith(types.stringLiteral(settings[name]))
    },
  },
})

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      inlineSettings,
      readBuildSettings(process.env, { release: api.env('production') }),
    ],
    ['module-resolver', { cwd: __dirname, alias: { '@': './src' } }],
    // zod needs this, and the worklets plugin must come last.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
})
