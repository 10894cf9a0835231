import { AppRegistry } from 'react-native';
import { App } from '../src/App';
import { i18n } from '../src/i18n';

document.documentElement.lang = i18n.language;
i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

AppRegistry.registerComponent('CaravanLoad', () => App);
AppRegistry.runApplication('CaravanLoad', {
  rootTag: document.getElementById('root'),
  initialProps: {},
});
