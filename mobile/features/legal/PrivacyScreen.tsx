import type { ReactElement } from 'react';
import { DocumentLayout, type DocumentSection } from './DocumentLayout';

const SECTIONS: DocumentSection[] = [
  {
    heading: 'Without an account',
    text: 'Your move stays on this phone and in the phone’s own backups. Nothing is sent to us. With or without an account, there are no ads.',
  },
  {
    heading: 'When you sign in',
    text: 'We keep your email address and a copy of your moves, including tasks, boxes, photos, costs and assistant chats, to sync your devices. We email you only sign-in codes, and use your internet address to limit sign-in attempts.',
  },
  {
    heading: 'The assistant',
    text: 'Your question goes to our server with your move’s type, date, progress and open checklist tasks. We answer it there and pass it to no one else.',
  },
  {
    heading: 'Camera and photos',
    text: 'We save only the photos you take or pick, without their location. Labels are scanned on your phone. Where the scanner is Google’s, it sends Google usage and performance details, never your pictures.',
  },
  {
    heading: 'Purchases',
    text: 'Your app store takes the payment, so we never see your card. If you’re signed in, we keep the store’s receipt to unlock Premium on your other devices.',
  },
  {
    heading: 'Deleting your data',
    text: 'Deleted photos leave our server after 30 days. Other deleted items stay in your account, marked as deleted. Delete your account in Settings to erase it all from our server. The copy on this phone stays until you remove the app.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <DocumentLayout title="Privacy" summary="Your move is your business." sections={SECTIONS} />
  );
}
