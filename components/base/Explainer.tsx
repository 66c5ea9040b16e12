import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { layout } from './layout';
import { Link, type LinkProps } from './Link';
import { Text } from './Text';

interface Props {
  drawing?: ReactNode;
  title: string;
  text: string;
  button?: ButtonProps;
  link?: LinkProps;
}

export function Explainer({ drawing, title, text, button, link }: Props) {
  return (
    <View style={[layout.centre, layout.roomy, styles.column]}>
      {drawing}
      <Text role="heading" variant={drawing ? 'title' : 'section'} centred>
        {title}
      </Text>
      <Text ink="quiet" centred>
        {text}
      </Text>
      {button && <Button pill style={styles.button} {...button} />}
      {link && <Link {...link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 440, paddingVertical: space.m },
  button: { width: '100%', maxWidth: 320, marginTop: space.s },
});
