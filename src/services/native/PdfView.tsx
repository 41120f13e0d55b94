import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../DeviceServices';

export function PdfView({ uri, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onError={onError}
      style={styles.document}
    />
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, alignSelf: 'stretch' },
});
