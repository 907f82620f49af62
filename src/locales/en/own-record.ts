export const ownRecord = {
  screens: {
    OwnRecord: {
      title: 'My record',
      help: 'What your organisation has recorded about you. Colleagues see your name, position, department, site, manager, e-mail address and phone number. The rest is for you and HR.\n\nYou can correct your phone number and hide it from colleagues. Ask HR to correct anything else.',
    },
  },
  personal: 'Personal details',
  login: 'Signs in as',
  email: 'E-mail',
  phone: 'Phone',
  earlierSpells: 'Earlier employment',
  workDays: 'Work days',
  hiddenPhone: '{{phone}} (hidden from colleagues)',
  changePhone: 'Change my phone',
  hidePhone: 'Hide it from colleagues',
  hidePhoneHint: 'HR still sees it on your record.',
  askHr: 'If anything else is wrong, ask HR.',
  copy: 'A copy of my data',
  copyText:
    'An Excel workbook with these details and your leave, overtime, vehicle requests, list of payslips, inventory, evaluations, goals and the changes made to your record.',
  download: 'Download',
};
