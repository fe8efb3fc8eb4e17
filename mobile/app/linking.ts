import type { LinkingOptions } from '@react-navigation/native';
import { LINK_PREFIX, type StackParamList } from '../features/common/routes';

export const LINKING: LinkingOptions<StackParamList> = {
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
