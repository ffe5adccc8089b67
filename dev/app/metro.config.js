module.exports = require('@tidyjar/mobile/metro.base')(__dirname)
