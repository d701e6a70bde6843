const path = require('node:path');

/**
 * Public networks and basemaps, which keep their own licences and so are not in the
 * repository. `PUBLIC_DATA` names their folder. What needs them is skipped without it.
 */
const publicData = path.resolve(
  process.env.PUBLIC_DATA ?? path.join(__dirname, '../public-data'),
);

/** Small GIS files with known results. `SAMPLE_FILES` names their folder. */
const sampleFiles = path.resolve(
  process.env.SAMPLE_FILES ?? path.join(publicData, 'samples'),
);

module.exports = { publicData, sampleFiles };
