// The emulator sets K_SERVICE, which makes google-auth-library contact the cloud metadata server.
delete process.env.K_SERVICE;
process.env.METADATA_SERVER_DETECTION = 'none';

module.exports = require('./bundle.js');
