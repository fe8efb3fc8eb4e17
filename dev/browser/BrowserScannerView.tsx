import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import type { ScannerViewProps } from '../../mobile/services/scanner/scanner';

const FIELD_LABEL = 'QR code text';

/** Replaces the camera preview with a text field; Enter reports its text as a scan. */
export function BrowserScannerView({ onScan }: ScannerViewProps): ReactElement {
  const [text, setText] = useState('');

  function submitScan(): void {
    onScan(text);
    setText('');
  }

  return (
    <View style={styles.container}>
      <Text style={styles.label}>{FIELD_LABEL}</Text>
      <TextInput
        aria-label={FIELD_LABEL}
        autoCapitalize="none"
        blurOnSubmit={false}
        onChangeText={setText}
        onSubmitEditing={submitScan}
        placeholder="Paste, then press Enter"
        style={styles.input}
        value={text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    backgroundColor: 'black',
  },
  label: { color: 'white' },
  input: {
    width: 200,
    minHeight: 44,
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: 'white',
    color: 'black',
  },
});
