// The library's own stand-in, which reports a screen without measuring one.
module.exports = require('react-native-safe-area-context/jest/mock').default;
