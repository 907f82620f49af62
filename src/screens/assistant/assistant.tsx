import {useState, type ReactNode} from 'react';
import {NoteForm} from '../../components/assistant/note-form';
import {SuggestionForm} from '../../components/assistant/suggestion-form';
import {Screen} from '../../components/screen';
import type {TaskPlace} from '../../components/tasks/add-sheet';
import type {Suggestion} from '../../../contract/assistant.ts';

export default function Assistant({project_id, due_at}: TaskPlace): ReactNode {
  const [note, setNote] = useState('');
  const [suggestion, setSuggestion] = useState<Suggestion>();
  return (
    <Screen>
      {suggestion ? (
        <SuggestionForm
          suggestion={suggestion}
          projectId={project_id}
          onBack={() => setSuggestion(undefined)}
        />
      ) : (
        <NoteForm
          note={note}
          place={{project_id, due_at}}
          onSuggested={(typed, suggested) => {
            setNote(typed);
            setSuggestion({
              ...suggested,
              due_at: suggested.due_at ?? due_at ?? null,
            });
          }}
        />
      )}
    </Screen>
  );
}
