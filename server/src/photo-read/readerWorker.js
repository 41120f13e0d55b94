// A worker thread inherits no TypeScript loader from tsx or Jest, so this entry point registers one.
require('tsx/cjs');

const { loadNetworks } = require('./networks');
const { readDisplay } = require('./readDisplay');

const networksPromise = loadNetworks();

module.exports = async image => readDisplay(await networksPromise, image);
