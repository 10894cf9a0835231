import { AppRegistry, Dimensions } from 'react-native';
import { App } from '../src/App';
import { i18n } from '../src/i18n';
import { runInOneTab } from './only-tab';

document.documentElement.lang = i18n.language;
i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

// react-native-web always reports a font scale of 1, so layouts would not make room for large text.
function reportFontScale() {
  const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
  Object.assign(Dimensions.get('window'), { fontScale });
}
reportFontScale();
Dimensions.addEventListener('change', reportFontScale);

AppRegistry.registerComponent('CaravanLoad', () => App);
const rootTag = document.getElementById('root') as HTMLElement;
runInOneTab(rootTag, () =>
  AppRegistry.runApplication('CaravanLoad', { rootTag, initialProps: {} }),
);
