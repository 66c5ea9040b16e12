import { useState } from 'react';
import { useWording } from '../../context/wording';
import { Field, type FieldProps } from '../base/Field';
import { IconButton } from '../base/IconButton';

export function PassphraseField(props: FieldProps) {
  const { t } = useWording();
  const [isShown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!isShown}
      // On its usual keyboard iOS curls quotes and joins hyphens, unless the text is hidden.
      inputMode={isShown ? 'email' : 'text'}
      autoCapitalize="none"
      autoCorrect={false}
      end={
        <IconButton
          glyph={isShown ? 'visibility-off' : 'visibility'}
          label={t(isShown ? 'backup.hide' : 'backup.show')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
