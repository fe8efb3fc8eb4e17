import { act } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../../__tests__/support/interactions';

/** Reports each of `texts` as the QR code of one camera frame. */
export function emitFrames(services, texts) {
  return act(async () => texts.forEach((text) => services.scanner.emitScan(text)));
}

export async function enterBoxNumber(numberText) {
  await pressButton('Type number');
  await enterText('Number on the box', numberText);
  await pressButton('Use this number');
}
