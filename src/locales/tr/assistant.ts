import type {assistant as english} from '../en/assistant';

export const assistant: typeof english = {
  screens: {
    Assistant: {
      title: 'Asistan',
      help: 'Notunuzu kendi sözlerinizle yazın. Asistan başlık, son tarih ve öncelik önerir; bunları görev formuna aktarmadan önce değiştirebilirsiniz.\n\nNotunuz kurumunuzun kendi sunucularında kalır.',
    },
  },
  hint: 'Kısa bir notu göreve dönüştürür',
  intro: 'Örnek: “Pompa contasını cumaya kadar değiştir, acil”.',
  note: 'Not',
  suggest: 'Görev öner',
  unavailable: 'Asistan kullanılamıyor. Notunuzla forma geçebilirsiniz.',
  byHand: 'Formu kendim doldurayım',
  suggestion: 'Önerilen görev',
  dueWords: 'Tarih, nottaki “{{words}}” ifadesinden alındı.',
  accept: 'Öneriyi kullan',
  editNote: 'Nota dön',
};
