const { name, slug, scheme, version, userInterfaceStyle, web } = require('../app.config');

// The other fields configure native builds, which are made from the repository root.
module.exports = { name, slug, scheme, version, userInterfaceStyle, web };
