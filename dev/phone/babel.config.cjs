module.exports = require('../../src/mobile/babel.config.cjs')
