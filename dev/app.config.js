const { expo } = require("../app.json");

const { name, slug, version, extra } = expo;

module.exports = { name, slug, version, extra, platforms: ["web"], web: { favicon: "../assets/mark.png" } };
