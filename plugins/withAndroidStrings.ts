import { AndroidConfig, type ConfigPlugin, withStringsXml } from 'expo/config-plugins';

/** Expo's `locales` writes only translations, and Android needs a default for each translated string. */
const withAndroidStrings: ConfigPlugin<Record<string, string>> = (config, strings) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(strings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

export default withAndroidStrings;
