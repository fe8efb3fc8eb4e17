import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { LINK_PREFIX, type StackParamList } from '../features/common/routes';

/** Call it once per launch: an account switch remounts the container, which reads the URL again. */
export function createLinkingOptions(): LinkingOptions<StackParamList> {
  let isLaunchUrlRead = false;
  return {
    // The default implementation discards the URL after a timeout of 150 ms.
    getInitialURL() {
      if (isLaunchUrlRead) return null;
      isLaunchUrlRead = true;
      return Linking.getInitialURL();
    },
    prefixes: [LINK_PREFIX],
    // Without a filter, every route name would be a valid path, with unchecked parameters.
    filter: (url) => /^boxturtle:\/\/(checklist|deposits|box\/[\w-]+)$/.test(url),
    config: {
      initialRouteName: 'Home',
      screens: {
        Home: { screens: { Checklist: 'checklist' } },
        Deposits: 'deposits',
        BoxLink: 'box/:boxId',
      },
    },
  };
}
