const { basename } = require('node:path');

/** In tests a bundled sound is its file's name, so that one can be told from another. */
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(basename(path))};` }),
};
