import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { LINK_PREFIX } from '../features/common/routes';
import { useServices } from '../features/common/useServices';

/** Opens the link of each tapped notification. Mount it after the container's `onReady`. */
export function NotificationLinkHandler(): null {
  const { notifications } = useServices();
  const linkTo = useLinkTo();
  const openLink = useEffectEvent((url: string) => linkTo(url.replace(LINK_PREFIX, '/')));
  useEffect(() => notifications.subscribeToTaps((url) => openLink(url)), [notifications]);
  return null;
}
