// TO FILL (outdoors)
module.exports = { plugins: [], androidPermissions: [], extra: {} };
