const { entitlements } = require('../../config/widgets.config.js');

module.exports = {
  type: 'widget',
  name: 'Tickers',
  displayName: 'Portfolio Podcast',
  deploymentTarget: '17.0',
  entitlements,
  colors: {
    $widgetBackground: '#FFFFFF',
    brand: '#210F47',
    ink: '#333333',
    flat: '#666666',
    gain: '#137A39',
    loss: '#D32F2F',
  },
};
