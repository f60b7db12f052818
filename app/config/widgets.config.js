const { appGroup, androidWidgets } = require('./widgets.json');

const widget = (name, tickers, cells, minWidth) => ({
  name,
  label: `${tickers} tickers`,
  description: `Price and day change of a portfolio's first ${tickers} items`,
  minWidth,
  minHeight: '160dp',
  targetCellWidth: cells,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
});

module.exports = {
  entitlements: { 'com.apple.security.application-groups': [appGroup] },
  plugins: [
    '@bacons/apple-targets',
    [
      'react-native-android-widget',
      {
        widgets: [
          widget(androidWidgets.small, 3, 2, '110dp'),
          widget(androidWidgets.medium, 6, 4, '250dp'),
        ],
      },
    ],
  ],
};
