import {useState, type ReactNode} from 'react';
import {NoteForm} from '../../components/assistant/note-form';
import {SuggestionForm} from '../../components/assistant/suggestion-form';
import {Screen} from '../../components/screen';
import type {Suggestion} from '../../../contract/assistant.ts';

export default function Assistant(): ReactNode {
  const [note, setNote] = useState('');
  const [suggestion, setSuggestion] = useState<Suggestion>();
  return (
    <Screen>
      {suggestion ? (
        <SuggestionForm
          suggestion={suggestion}
          onBack={() => setSuggestion(undefined)}
        />
      ) : (
        <NoteForm
          note={note}
          onSuggested={(typed, suggested) => {
            setNote(typed);
            setSuggestion(suggested);
          }}
        />
      )}
    </Screen>
  );
}
