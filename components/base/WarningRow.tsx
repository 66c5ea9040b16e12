import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Glyph } from '../../constants/glyphs';
import { usePalette } from '../../context/palette';
import { useWording } from '../../context/wording';
import { Button, type ButtonProps } from './Button';
import { Disc } from './Disc';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Panel } from './Panel';
import { Text } from './Text';

interface Props {
  glyph: Glyph;
  text: string;
  fix?: ButtonProps;
  onDismiss?: () => void;
  children?: ReactNode;
}

export function WarningRow({ glyph, text, fix, onDismiss, children }: Props) {
  const { t } = useWording();
  return (
    <Panel style={[layout.stack, { borderColor: usePalette().gauge }]}>
      <View style={layout.row}>
        <Disc glyph={glyph} tone="amber" />
        <Text variant="emphasis" role="alert" style={layout.fill}>
          {text}
        </Text>
        {onDismiss && <IconButton glyph="close" label={t('common.dismiss')} onPress={onDismiss} />}
      </View>
      {children}
      {fix && <Button small kind="outlined" {...fix} />}
    </Panel>
  );
}
