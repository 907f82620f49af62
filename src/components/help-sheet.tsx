import type {ReactNode} from 'react';
import type {ScreenText} from '../locales';
import {Sheet} from './sheet';
import {Text} from './text';

interface Props extends ScreenText {
  onDismiss: () => void;
}

export default function HelpSheet({title, help, onDismiss}: Props): ReactNode {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      {help.split('\n\n').map(paragraph => (
        <Text key={paragraph} variant="bodyLarge">
          {paragraph}
        </Text>
      ))}
    </Sheet>
  );
}
