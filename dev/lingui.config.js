module.exports = require("../lingui.config");
