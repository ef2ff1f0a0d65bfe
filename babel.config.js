// For code that runs on Node. The phone app has its own configuration.
module.exports = {
  presets: [['@babel/preset-env', { targets: { node: '20.19' } }]],
  plugins: [['@babel/plugin-proposal-decorators', { version: 'legacy' }]],
};
