import { type CSSProperties, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useSignal } from '../../hooks/useSignal';
import { androidLayout } from '../../widget/androidLayout';
import { SMALLEST_SIZE } from '../../widget/definition';
import { widgetContent } from '../standIns/homeScreen';
import { WidgetPart } from './WidgetPart';

const USUAL_SIZE = { width: 320, height: 200 };

export function WidgetPreview() {
  const content = useSignal(widgetContent);
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [size, setSize] = useState(USUAL_SIZE);
  return (
    <section aria-labelledby="widget">
      <h2 id="widget">Widget</h2>
      <div className="widget" style={frame}>
        <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
          {content && <WidgetPart element={androidLayout(content, size)[theme]} />}
        </View>
      </div>
      <p className="quiet">As on Android. Drag its corner to resize it.</p>
    </section>
  );
}

const frame: CSSProperties = {
  ...USUAL_SIZE,
  position: 'relative',
  minWidth: SMALLEST_SIZE.width,
  minHeight: SMALLEST_SIZE.height,
  maxWidth: '100%',
  overflow: 'hidden',
  resize: 'both',
};
