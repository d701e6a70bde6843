const path = require('node:path');

/** Public networks and basemaps, which keep their own licences. What needs them is skipped without them. */
const publicData =
  process.env.PUBLIC_DATA ?? path.join(__dirname, '../../shared/data');

module.exports = { publicData };
