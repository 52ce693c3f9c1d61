module.exports = require('@tipahiya/mobile/babel.config');
