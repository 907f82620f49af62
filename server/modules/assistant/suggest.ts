import type {Suggestion} from '../../../contract/assistant.ts';
import type {MemberReading} from '../../platform/context.ts';
import {Refusal} from '../../platform/http/refusal.ts';

export async function suggestTask(
  {services, now, caller, language}: MemberReading,
  {note}: {note: string},
): Promise<Suggestion> {
  const reader = {now, language, timeZone: caller.time_zone};
  const {assistantUrl} = services.settings;
  if (!assistantUrl) {
    const {readNote} = await import('./built-in-reader.ts');
    return readNote(note, reader);
  }
  const {askModel} = await import('./model-server.ts');
  return askModel(assistantUrl, note, reader).catch((error: Error) => {
    // Only its kind: a parser's message quotes the text.
    services.log.warn({reason: error.name}, 'The model server failed');
    throw new Refusal(503, 'assistant_unavailable', {
      en: 'Assistant unavailable.',
      tr: 'Asistan kullanılamıyor.',
    });
  });
}
