// Debug builds ask Metro for `index`, which from this root is the dev entry point.
module.exports = {
  ...require('../../src/mobile/metro.config.cjs'),
  projectRoot: __dirname,
}
