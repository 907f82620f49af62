export const search = {
  screens: {
    Search: {
      title: 'Arama',
      help: 'Görebildiğiniz görevleri numarasına, metnine, etiketlerine, kayıtlarına ve dosya adlarına göre bulur. Kişileri, projeleri ve duyuruları da arar.\n\nBir sözcüğün ilk üç harfini yazmanız yeterlidir. Büyük harfler ve Türkçe karakterler sonucu değiştirmez.\n\nBağlantı yokken bu cihazdakiler aranır.',
    },
  },
  everywhere: 'Her yerde ara',
  widen: 'Her yerde',
  start: 'Ne arıyorsunuz?',
  startHint:
    'Görev numarası, bir kayıttaki seri numarası, dosya, kişi, proje ya da duyuru.',
  noneHint: 'Daha az sözcükle ya da sözcüğün başıyla deneyin.',
  more: 'Başka sonuçlar da var. Daraltmak için bir sözcük ekleyin.',
  onDevice: 'Yalnızca bu cihazdakiler arandı.',
  kinds: {
    task: 'Görevler',
    member: 'Kişiler',
    project: 'Projeler',
    announcement: 'Duyurular',
  },
  foundIn: {log: 'Kayıt: {{excerpt}}', file: 'Dosya: {{excerpt}}'},
};
