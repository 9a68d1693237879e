// Babel settings shared by Metro and Jest.
module.exports = { presets: ['babel-preset-expo'] };
