module.exports = require('../../scripts/lib/metro')(__dirname);
