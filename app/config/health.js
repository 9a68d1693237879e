// TO FILL (health)
module.exports = { plugins: [], androidPermissions: [] };
