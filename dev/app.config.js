// The app's own config, with its files found from here.
const config = JSON.stringify(require('../mobile/app.json'));
module.exports = JSON.parse(config.replaceAll('"./assets/', '"../mobile/assets/'));
